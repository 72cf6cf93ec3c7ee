import type { StreamingService } from '@tracker/core/catalogue';
import { normalizeText } from '@tracker/core/common';
import { partition, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../platform/connectivity.ts';
import {
  Checkbox,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenList,
  SearchField,
  showErrorToast,
  spacing,
  Text,
} from '../../ui/index.ts';
import { useProfile, useUpdateProfile } from '../account/index.ts';
import { useStreamingServices } from './queries.ts';
import { ServiceLogo } from './ServiceLogo.tsx';

function ServicePicker({ services }: { services: StreamingService[] }): ReactElement {
  const savedIds = useProfile().streaming_services;
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  const isOnline = useIsOnline();
  const [filterText, setFilterText] = useState('');
  // Ordering by the selection at opening keeps a row in place when it is ticked.
  const [initialIds] = useState(savedIds);

  const pendingIds = isPending ? variables.streaming_services : undefined;
  const selectedIds = pendingIds ?? savedIds;
  const filter = normalizeText(filterText);
  const matches = services.filter(({ provider_name }) =>
    normalizeText(provider_name).includes(filter),
  );
  const orderedMatches = partition(matches, ({ provider_id }) =>
    initialIds.includes(provider_id),
  ).flat();

  function toggleService(serviceId: number): void {
    updateProfile(
      { streaming_services: xor(selectedIds, [serviceId]) },
      { onError: showErrorToast },
    );
  }

  return (
    <>
      <SearchField label="Find a service" value={filterText} onChangeText={setFilterText} />
      <ScreenList
        data={orderedMatches}
        keyExtractor={(service) => String(service.provider_id)}
        ListHeaderComponent={
          <Text variant="caption" color="textMuted" style={{ paddingBottom: spacing.sm }}>
            Tick the services you have. They come first in Where to watch, and the roulette can keep
            to them. Streaming data by JustWatch.
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No service has that name"
            message="Only the services of your streaming region are listed."
          />
        }
        renderItem={({ item: service }) => (
          <Checkbox
            label={service.provider_name}
            leading={<ServiceLogo service={service} />}
            isChecked={selectedIds.includes(service.provider_id)}
            isDisabled={!isOnline}
            onChange={() => toggleService(service.provider_id)}
          />
        )}
      />
    </>
  );
}

function RegionServices(): ReactElement {
  const { data: services, error, isPending, refetch } = useStreamingServices(useProfile().region);
  if (isPending) return <ListSkeleton leading="avatar" />;
  if (!services) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (services.length > 0) return <ServicePicker services={services} />;
  return (
    <EmptyState
      icon="globe"
      title="No streaming info for your region"
      message="You can choose another region in Settings."
    />
  );
}

export function StreamingServicesScreen(): ReactElement {
  return (
    <Screen title="Streaming services" backHref="/settings" isScrollable={false}>
      <RegionServices />
    </Screen>
  );
}

import { getRegionName } from '@tracker/core/account';
import { getTitleType, groupOffers, type TitleKey } from '@tracker/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import {
  Button,
  ErrorState,
  Notice,
  Row,
  Section,
  showErrorToast,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../ui/index.ts';
import { useProfile } from '../account/index.ts';
import { OfferList } from './OfferList.tsx';
import { useOffers } from './queries.ts';
import { LOGO_SIZE } from './ServiceLogo.tsx';

function OffersSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="25%" height={12} />
      <Row gap="sm">
        <Skeleton width="40%" height={LOGO_SIZE} radius="md" />
        <Skeleton width="40%" height={LOGO_SIZE} radius="md" />
      </Row>
    </SkeletonGroup>
  );
}

function Offers({ titleKey }: { titleKey: TitleKey }): ReactElement {
  const { region, streaming_services: serviceIds } = useProfile();
  const { data, error, isPending, refetch } = useOffers(titleKey, region);
  if (isPending) return <OffersSkeleton />;
  if (!data) return <ErrorState isCompact error={error} onRetry={() => void refetch()} />;

  const { providers, link } = data;
  if (providers.length === 0) {
    return <Notice icon="globe" message="No streaming info for your region" />;
  }
  return (
    <>
      <Row gap="lg" align="flex-start" isWrapping>
        {groupOffers(providers, serviceIds).map((group) => (
          <OfferList key={group.kind} group={group} memberServiceIds={serviceIds} />
        ))}
      </Row>
      <Row isWrapping justify="space-between">
        {/* TMDB's terms require this credit wherever offers are shown. */}
        <Text variant="caption" color="textMuted">
          Streaming data by JustWatch
        </Text>
        {link && (
          <Button
            label="See offers"
            icon="external-link"
            variant="ghost"
            size="small"
            onPress={() => void Linking.openURL(link).catch(showErrorToast)}
          />
        )}
      </Row>
    </>
  );
}

/** The platforms that carry a film or series in the profile's region. Renders nothing for a book. */
export function WhereToWatch({ titleKey }: { titleKey: TitleKey }): ReactElement | null {
  const { region } = useProfile();
  if (getTitleType(titleKey) === 'book') return null;
  return (
    <Section
      title="Where to watch"
      subtitle={getRegionName(region)}
      action={{ label: 'Change region', onPress: () => router.push('/settings') }}
    >
      <Offers titleKey={titleKey} />
    </Section>
  );
}

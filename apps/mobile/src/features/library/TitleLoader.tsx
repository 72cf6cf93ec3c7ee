import {
  titleKeySchema,
  type TitleDetails,
  type TitleKey,
  type TrackedTitle,
} from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, ErrorState, Screen } from '../../ui/index.ts';
import { useTitleDetails } from '../catalogue/index.ts';
import { useTrackedTitle } from '../sync/index.ts';

/** Offline, only the tracked part of a title's details may be available. */
export type LoadedTitle = TrackedTitle & Partial<TitleDetails>;

interface TitleLoaderProps {
  /** Comes from the URL, so it may be invalid. */
  titleKey: TitleKey;
  skeleton: ReactElement;
  children: (title: LoadedTitle) => ReactElement;
}

function TitleNotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="search"
        title="Title not found"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Search', onPress: () => router.dismissTo('/search') }}
      />
    </Screen>
  );
}

function ValidTitleLoader({ titleKey, skeleton, children }: TitleLoaderProps): ReactElement {
  const { data: details, error, refetch } = useTitleDetails(titleKey);
  const trackedTitle = useTrackedTitle(titleKey);
  const syncedSchedule = trackedTitle?.schedule;
  // Sync keeps its schedule current, whereas `details` may be an old copy from the device.
  const currentDetails = useMemo(
    () => (details && syncedSchedule?.length ? { ...details, schedule: syncedSchedule } : details),
    [details, syncedSchedule],
  );
  const title = currentDetails ?? trackedTitle;
  if (title) return children(title);
  if (error instanceof ApiError && error.code === 'not_found') return <TitleNotFoundScreen />;
  return (
    <Screen>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : skeleton}
    </Screen>
  );
}

/** Renders a title's screen from the catalogue or the device, or its loading or failed screen. */
export function TitleLoader(props: TitleLoaderProps): ReactElement {
  const isValidKey = titleKeySchema.safeParse(props.titleKey).success;
  return isValidKey ? (
    <ValidTitleLoader key={props.titleKey} {...props} />
  ) : (
    <TitleNotFoundScreen />
  );
}

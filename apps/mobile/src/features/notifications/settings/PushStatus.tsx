import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ErrorState, Notice, showErrorToast } from '../../../ui/index.ts';
import {
  useDeviceRegistration,
  usePushPermission,
  usePushPermissionRequest,
} from '../push/push-queries.ts';

function openSystemSettings(): void {
  Linking.openSettings().catch(showErrorToast);
}

/** Whether this device receives pushes, with the step that would change it. */
export function PushStatus(): ReactElement | null {
  const permission = usePushPermission();
  const request = usePushPermissionRequest();
  const registration = useDeviceRegistration();

  switch (permission) {
    case undefined:
      return null;
    case 'unsupported':
      return (
        <Notice
          icon="bell-off"
          message="Push is not available here. Your notifications are under the bell on Home."
        />
      );
    case 'requestable':
      return (
        <Notice
          icon="bell-off"
          message="Push is off on this device"
          action={{ label: 'Turn on', onPress: () => request.mutate() }}
        />
      );
    case 'denied':
      return (
        <Notice
          icon="bell-off"
          message="Push is blocked in this device’s settings"
          action={{ label: 'Open settings', onPress: openSystemSettings }}
        />
      );
    case 'granted':
      return registration.isError ? (
        <ErrorState
          isCompact
          error="This device could not be set up for push"
          onRetry={() => void registration.refetch()}
        />
      ) : (
        <Notice icon="bell" message="Push is on for this device" />
      );
  }
}

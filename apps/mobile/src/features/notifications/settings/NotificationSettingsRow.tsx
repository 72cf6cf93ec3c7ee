import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/index.ts';
import { openNotificationSettings } from '../navigation.ts';

export function NotificationSettingsRow(): ReactElement {
  return <ListRow icon="bell" title="Notifications" onPress={openNotificationSettings} />;
}

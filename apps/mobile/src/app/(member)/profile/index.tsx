import type { ReactElement } from 'react';
import { MyProfileScreen } from '../../../features/profile/index.ts';
import { StatisticsRow } from '../../../features/statistics/index.ts';

export default function ProfileRoute(): ReactElement {
  return <MyProfileScreen linkRows={<StatisticsRow />} />;
}

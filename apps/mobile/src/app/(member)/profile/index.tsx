import type { ReactElement } from 'react';
import { MyProfileScreen } from '../../../features/profile/index.ts';

export default function ProfileRoute(): ReactElement {
  return <MyProfileScreen />;
}

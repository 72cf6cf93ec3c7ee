import type { ReactElement } from 'react';
import { ServerFormScreen } from '../../../../features/media-servers/index.ts';

export default function AddServerRoute(): ReactElement {
  return <ServerFormScreen mode="add" />;
}

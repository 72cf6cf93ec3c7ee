import { createContext, type ReactElement, type ReactNode } from 'react';
import type { RefreshControlProps } from 'react-native';
import { createRequiredContext } from '../platform/required-context.ts';

/** An element that every Screen below the provider shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenLayout {
  /** The width between the gutters. */
  contentWidth: number;
  /** Centres the content and keeps it clear of the safe areas. */
  contentPadding: { paddingHorizontal: number; paddingBottom: number };
  refreshControl?: ReactElement<RefreshControlProps>;
}

export const [ScreenLayoutContext, useScreenLayout] =
  createRequiredContext<ScreenLayout>('ScreenLayoutContext');

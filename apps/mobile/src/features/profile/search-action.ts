import { router } from 'expo-router';
import type { LabelledAction } from '../../ui/index.ts';

/** The next step of an empty state. It returns to the tabs instead of stacking a second copy. */
export const SEARCH_ACTION: LabelledAction = {
  label: 'Go to Search',
  onPress: () => router.dismissTo('/search'),
};

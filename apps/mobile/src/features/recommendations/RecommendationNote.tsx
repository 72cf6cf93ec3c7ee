import type { ReactElement } from 'react';
import { createStylesHook, radii, spacing, Text } from '../../ui/index.ts';

/** A speech bubble under the member who wrote it. */
export function RecommendationNote({ note }: { note: string | null }): ReactElement | null {
  const styles = useStyles();
  return note ? <Text style={styles.bubble}>{note}</Text> : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderTopLeftRadius: radii.sm,
    backgroundColor: colors.accentSoft,
  },
}));

import type { StreamingService } from '@tracker/core/catalogue';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CoverImage, getCoverGradient, getInitials, radii, Text } from '../../ui/index.ts';
import { COVER_INK } from '../../ui/tokens.ts';

export const LOGO_SIZE = 40;

/** Shows the service's initials while the logo is loading, missing or broken. */
export function ServiceLogo({ service }: { service: StreamingService }): ReactElement {
  return (
    <LinearGradient
      role="img"
      aria-label={`${service.provider_name} logo`}
      colors={getCoverGradient(service.provider_name)}
      style={styles.logo}
    >
      <Text variant="label" allowFontScaling={false} style={styles.initials}>
        {getInitials(service.provider_name)}
      </Text>
      <CoverImage url={service.logo_url} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  initials: { color: COVER_INK },
});

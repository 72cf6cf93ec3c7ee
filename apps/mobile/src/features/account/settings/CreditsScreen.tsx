import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Card, Column, IconButton, Row, Screen, showErrorToast, Text } from '../../../ui/index.ts';

// TMDB's terms require this exact notice, and its logo shown less prominently than the app's name.
const TMDB_NOTICE =
  'This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.';
const TMDB_LOGO_URL =
  'https://www.themoviedb.org/assets/2/v4/logos/v2/blue_short-8e7b30f73a4020692ccca9c88bafe5dcb6f8a62a4c6bc55cd9ba82bb2cd95f6c.svg';

/** Transparent until it has loaded, so that a failing request never shows a broken image. */
function TmdbLogo(): ReactElement | null {
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  if (loadState === 'failed') return null;
  return (
    <Image
      source={TMDB_LOGO_URL}
      accessibilityLabel="TMDB logo"
      contentFit="contain"
      onLoad={() => setLoadState('loaded')}
      onError={() => setLoadState('failed')}
      style={[styles.logo, { opacity: loadState === 'loaded' ? 1 : 0 }]}
    />
  );
}

interface SourceCardProps {
  name: string;
  contribution: string;
  url: string;
  children?: ReactNode;
}

function SourceCard({ name, contribution, url, children }: SourceCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text role="heading" aria-level={2} variant="strong">
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {contribution}
          </Text>
        </Column>
        <IconButton
          label={`Open the ${name} website`}
          icon="external-link"
          variant="secondary"
          onPress={() => void Linking.openURL(url).catch(showErrorToast)}
        />
      </Row>
      {children}
    </Card>
  );
}

export function CreditsScreen(): ReactElement {
  return (
    <Screen title="Credits" backHref="/settings">
      <Column gap="xs">
        <Text variant="display">Movie Book Tracker</Text>
        <Text color="textMuted">is made possible by these sources.</Text>
      </Column>
      <Column gap="md">
        <SourceCard
          name="TMDB"
          contribution="Films, series and their artwork"
          url="https://www.themoviedb.org"
        >
          <TmdbLogo />
          <Text color="textMuted">{TMDB_NOTICE}</Text>
        </SourceCard>
        <SourceCard
          name="JustWatch"
          contribution="Where each title streams"
          url="https://www.justwatch.com"
        />
        <SourceCard
          name="Open Library"
          contribution="Books and their covers, from the Internet Archive"
          url="https://openlibrary.org"
        />
      </Column>
      <Text variant="caption" color="textMuted">
        Icons by Lucide. Set in Rubik. Country names from Unicode CLDR.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 108, height: 14 } });

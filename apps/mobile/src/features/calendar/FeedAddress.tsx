import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Card, Column, Notice, showErrorToast, showToast, Text } from '../../ui/index.ts';

async function copyAddress(url: string): Promise<void> {
  const isCopied = await setStringAsync(url).catch(() => false);
  if (isCopied) showToast('Address copied');
  else showErrorToast('The address could not be copied. Select it and copy it yourself.');
}

/** The `webcal` scheme subscribes, whereas `https` would import the current events once. */
function openInCalendarApp(url: string): void {
  Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
    showErrorToast("No app here can subscribe. Copy the address into your calendar's settings."),
  );
}

export function FeedAddress({ url }: { url: string }): ReactElement {
  return (
    <Column gap="sm">
      <Card>
        <Text selectable variant="caption">
          {url}
        </Text>
      </Card>
      <Button label="Copy address" icon="copy" onPress={() => void copyAddress(url)} />
      <Button
        label="Open in calendar app"
        icon="external-link"
        variant="secondary"
        onPress={() => openInCalendarApp(url)}
      />
      <Notice icon="key-round" message="Copy it now: it is shown only once." />
    </Column>
  );
}

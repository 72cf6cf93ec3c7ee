import type { ReactElement } from 'react';
import { Button, Card, Column, Icon, Row, Text } from '../../../ui/index.ts';
import { usePromptDismissal } from './prompt-dismissal.ts';
import { usePushPermission, usePushPermissionRequest } from './push-queries.ts';

/** Gives the reason before the system prompt, which iOS shows only once. */
export function PushPrompt({ title }: { title: string }): ReactElement | null {
  const permission = usePushPermission();
  const request = usePushPermissionRequest();
  const { isDismissed, dismissPrompt } = usePromptDismissal();
  if (permission !== 'requestable' || isDismissed) return null;

  function requestPermission(): void {
    // Android allows a second prompt after a refusal, but the member has just answered.
    dismissPrompt();
    request.mutate();
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Icon name="bell" size={22} color="accentText" />
        <Column isFlexible>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="textMuted">
            You choose which notifications you get in Settings.
          </Text>
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" isWrapping>
        <Button label="Not now" variant="ghost" size="small" onPress={dismissPrompt} />
        <Button label="Notify me" size="small" onPress={requestPermission} />
      </Row>
    </Card>
  );
}

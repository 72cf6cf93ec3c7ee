import type { ReactElement } from 'react';
import { Column, Icon, Row, Text } from '../../ui/index.ts';

const TONES = {
  success: { icon: 'circle-check', color: 'success' },
  danger: { icon: 'circle-alert', color: 'danger' },
  neutral: { icon: 'clock', color: 'textMuted' },
} as const;

export interface StatusMessageProps {
  tone: keyof typeof TONES;
  message: string;
  hint?: string;
}

export function StatusMessage({ tone, message, hint }: StatusMessageProps): ReactElement {
  const { icon, color } = TONES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      align="flex-start"
    >
      <Icon name={icon} size={18} color={color} />
      <Column isFlexible gap="xs">
        <Text variant="label">{message}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { Column, Icon, joinDetails, Row, Text, TITLE_TYPE_DISPLAY } from '../../../ui/index.ts';

/** The type with its icon, the year, and one further `detail`. */
export function TitleFacts({
  title,
  detail,
}: {
  title: TitleSummary;
  detail?: string;
}): ReactElement {
  const { icon, label } = TITLE_TYPE_DISPLAY[title.type];
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size={16} color={title.type} />
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {joinDetails([label, title.year, detail])}
        </Text>
      </Column>
    </Row>
  );
}

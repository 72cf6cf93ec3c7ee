import type { TitleType } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { Card, Column, formatNumber, Icon, Row, Text, TITLE_TYPE_DISPLAY } from '../../ui/index.ts';

const CAPTIONS: { type: TitleType; singular: string; plural: string }[] = [
  { type: 'film', singular: 'film seen', plural: 'films seen' },
  { type: 'series', singular: 'series done', plural: 'series done' },
  { type: 'book', singular: 'book read', plural: 'books read' },
];

export function FinishedCounts({ counts }: { counts: Record<TitleType, number> }): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        {CAPTIONS.map(({ type, singular, plural }) => {
          const count = formatNumber(counts[type]);
          const caption = counts[type] === 1 ? singular : plural;
          return (
            <Column
              key={type}
              accessible
              role="group"
              aria-label={`${count} ${caption}`}
              align="center"
              isFlexible
            >
              <Row gap="sm" justify="center" isWrapping>
                <Icon name={TITLE_TYPE_DISPLAY[type].icon} size={18} color={type} />
                <Text variant="title">{count}</Text>
              </Row>
              <Text variant="caption" color="textMuted" align="center">
                {caption}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

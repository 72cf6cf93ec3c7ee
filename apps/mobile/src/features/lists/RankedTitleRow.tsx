import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, spacing, Text } from '../../ui/index.ts';
import { TitleRow } from '../library/index.ts';

interface RankedTitleRowProps {
  title: TitleSummary;
  index: number;
  trailing?: ReactNode;
}

export function RankedTitleRow({ title, index, trailing }: RankedTitleRowProps): ReactElement {
  return (
    <Row role="group" aria-label={`${index + 1}. ${title.title}`} gap="sm">
      <Text variant="label" color="accentText" align="center" style={styles.rank}>
        {index + 1}
      </Text>
      <Column isFlexible>
        <TitleRow title={title} trailing={trailing} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: spacing.xl } });

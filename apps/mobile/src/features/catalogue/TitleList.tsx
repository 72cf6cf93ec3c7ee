import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowList, spacing } from '../../ui/index.ts';

export type ResultRenderer = (title: TitleSummary) => ReactElement;

interface TitleListProps {
  titles: TitleSummary[];
  renderResult: ResultRenderer;
  header?: ReactElement;
}

export function TitleList({ titles, renderResult, header }: TitleListProps): ReactElement {
  return (
    <RowList
      items={titles}
      getKey={(title) => title.id}
      header={header && <View style={styles.header}>{header}</View>}
      renderItem={renderResult}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });

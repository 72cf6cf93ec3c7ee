import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  joinDetails,
  Row,
  Text,
  TITLE_TYPE_DISPLAY,
  useIsTextLarge,
} from '../../../ui/index.ts';

/** The type with its icon, the year, and one further `detail`. */
export function TitleFacts({
  title,
  detail,
}: {
  title: TitleSummary;
  detail?: string;
}): ReactElement {
  const { icon, label } = TITLE_TYPE_DISPLAY[title.type];
  const isTextLarge = useIsTextLarge();
  return (
    <Row gap="xs" align={isTextLarge ? 'center' : 'flex-start'}>
      <Icon name={icon} size={16} color={title.type} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {joinDetails([label, title.year, detail])}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

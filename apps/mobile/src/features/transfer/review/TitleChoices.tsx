import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  CheckIndicator,
  Column,
  playHaptic,
  Poster,
  Row,
  sizes,
  Text,
  TITLE_TYPE_DISPLAY,
  Touchable,
} from '../../../ui/index.ts';
import { TitleFacts } from '../../library/index.ts';

export interface ChoiceProps {
  chosenKey: TitleKey | undefined;
  onChoose: (title: TitleSummary) => void;
}

function getChoiceLabel({ title, type, year, authors }: TitleSummary): string {
  return compact([title, TITLE_TYPE_DISPLAY[type].label, year, authors[0]]).join(', ');
}

export function TitleChoices({
  titles,
  chosenKey,
  onChoose,
}: ChoiceProps & { titles: TitleSummary[] }): ReactElement {
  function chooseTitle(title: TitleSummary): void {
    playHaptic('selection');
    onChoose(title);
  }
  return (
    <Column role="radiogroup" aria-label="Possible matches" gap="lg">
      {titles.map((title) => (
        <Touchable
          key={title.id}
          role="radio"
          aria-label={getChoiceLabel(title)}
          aria-checked={title.id === chosenKey}
          onPress={() => chooseTitle(title)}
        >
          <Row gap="md">
            <Poster title={title} width={sizes.posterThumbnail} />
            <Column isFlexible gap="xs">
              <Text variant="strong" numberOfLines={3}>
                {title.title}
              </Text>
              <TitleFacts title={title} detail={title.authors[0]} />
            </Column>
            <CheckIndicator isChecked={title.id === chosenKey} />
          </Row>
        </Touchable>
      ))}
    </Column>
  );
}

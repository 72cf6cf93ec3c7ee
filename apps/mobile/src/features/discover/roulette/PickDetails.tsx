import type { RoulettePick } from '@tracker/core/discover';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  Column,
  formatRuntime,
  joinDetails,
  playHaptic,
  Text,
  TITLE_TYPE_DISPLAY,
} from '../../../ui/index.ts';
import { WhereToWatch } from '../../catalogue/index.ts';
import { OnMyServers, useIsTitleHeld } from '../../media-servers/index.ts';
import { useToday } from '../../sync/index.ts';
import { describeReason } from '../reason-text.ts';

const MAX_DISPLAY_NAME_LENGTH = 36;

/** What was picked, why, and where it plays. Announces the pick when it appears. */
export function PickDetails({ pick }: { pick: RoulettePick }): ReactElement {
  const { id, type, title: name, year, runtime_min: runtimeMinutes } = pick.title;
  const reasonText = describeReason(pick, useToday());
  const isHeld = useIsTitleHeld(id);
  const runtimeText =
    runtimeMinutes && `${formatRuntime(runtimeMinutes)}${type === 'series' ? ' an episode' : ''}`;

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`Tonight: ${name}`);
  }, [name]);

  return (
    <>
      <Column role="alert" aria-label="Tonight's pick" gap="xs">
        <Text
          role="heading"
          aria-level={2}
          variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          align="center"
        >
          {name}
        </Text>
        <Text color="textMuted" align="center">
          {joinDetails([TITLE_TYPE_DISPLAY[type].label, year, runtimeText])}
        </Text>
        <Text variant="strong" color="accentText" align="center">
          {reasonText}
        </Text>
      </Column>
      {isHeld && <OnMyServers titleKey={id} />}
      <WhereToWatch titleKey={id} />
    </>
  );
}

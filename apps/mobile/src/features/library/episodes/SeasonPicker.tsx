import type { Schedule } from '@tracker/core/catalogue';
import { countSeasonEpisodes, listSeasonEpisodes, type TitleRecord } from '@tracker/core/library';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, OptionSheet } from '../../../ui/index.ts';
import { useToday } from '../../sync/index.ts';
import { formatSeason, formatWatchedCount } from './episode-text.ts';

interface SeasonPickerProps {
  record: TitleRecord;
  schedule: Schedule;
  season: number;
  onChange: (season: number) => void;
}

export function SeasonPicker({
  record,
  schedule,
  season,
  onChange,
}: SeasonPickerProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const options = schedule.map((seasonSchedule) => ({
    value: seasonSchedule.season,
    label: formatSeason(seasonSchedule.season),
    subtitle: formatWatchedCount(
      countSeasonEpisodes(listSeasonEpisodes(record, seasonSchedule, today)),
    ),
  }));
  return (
    <View>
      <Chip
        label={formatSeason(season)}
        accessibilityLabel={`${formatSeason(season)}, change season`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Season"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={season}
        onChange={onChange}
      />
    </View>
  );
}

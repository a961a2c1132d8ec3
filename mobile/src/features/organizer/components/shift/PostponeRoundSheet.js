import { getEffectiveKickoff, listRounds } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundChips } from '../../../../components/football/RoundChips.js';
import { Text } from '../../../../components/Text.js';
import { formatDayAndTime } from '../../../../i18n/formatDates.js';
import { formatRoundName } from '../../../../i18n/matchNames.js';
import { spacing } from '../../../../theme/tokens.js';
import { ShiftSheet } from './ShiftSheet.js';

/** `matches` are all that have a time and have not started. */
export function PostponeRoundSheet({ data, matches, onClose }) {
  const { t } = useTranslation();
  const [rounds] = useState(() => listRounds(matches));
  const [selectedRound, setSelectedRound] = useState(rounds[0]);
  return (
    <ShiftSheet
      data={data}
      shift={{ type: 'postpone' }}
      matches={matches.filter((match) => match.round === selectedRound)}
      formatCaption={(match) => formatDayAndTime(getEffectiveKickoff(match))}
      onClose={onClose}
    >
      <View style={styles.fullWidth}>
        <RoundChips
          options={rounds.map((round) => ({ round, label: formatRoundName(round, data.matches) }))}
          selectedRound={selectedRound}
          onSelect={setSelectedRound}
        />
      </View>
      <Text variant="detail" color="textSecondary">
        {t('schedule.shift.postpone.explanation')}
      </Text>
    </ShiftSheet>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.lg } });

import { getEffectiveKickoff, getShiftedDelay, MAX_DELAY_MINUTES, previewDelay } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Chip } from '../../../../components/Chip.js';
import { ScheduleWarnings } from '../../../../components/football/ScheduleWarnings.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Column, Row } from '../../../../components/Stack.js';
import { Stepper } from '../../../../components/Stepper.js';
import { Text } from '../../../../components/Text.js';
import { formatTime } from '../../../../i18n/formatDates.js';
import { getMatchSides } from '../../../../i18n/matchNames.js';
import { ShiftSheet } from './ShiftSheet.js';

const PRESET_MINUTES = [15, 30, 45, 60];
const STEP_MINUTES = 5;

/** `matches` are today's that have not started. */
export function DelayDaySheet({ data, matches, onClose }) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(PRESET_MINUTES[0]);
  const stepperLabel = t('schedule.shift.delay.stepper');
  const preview = previewDelay({ targetMatches: matches, minutes, matches: data.matches, tournament: data.tournament });

  function formatTimeChange(match) {
    return t('schedule.shift.delay.timeChange', {
      previousTime: formatTime(getEffectiveKickoff(match)),
      time: formatTime(getEffectiveKickoff({ ...match, delayMinutes: getShiftedDelay(match, minutes) })),
    });
  }

  return (
    <ShiftSheet
      data={data}
      shift={{ type: 'delay', minutes }}
      matches={matches}
      hasWarnings={preview.matchWarnings.length > 0}
      formatCaption={formatTimeChange}
      onClose={onClose}
    >
      <Row isWrapped role="radiogroup">
        {PRESET_MINUTES.map((count) => (
          <Chip
            key={count}
            isFlexible
            label={t('schedule.shift.delay.minutes', { count })}
            isSelected={count === minutes}
            onPress={() => setMinutes(count)}
          />
        ))}
      </Row>
      <Card variant="inset">
        <ListRow
          title={stepperLabel}
          trailing={
            <Stepper
              label={stepperLabel}
              value={minutes}
              min={STEP_MINUTES}
              max={MAX_DELAY_MINUTES}
              step={STEP_MINUTES}
              onChange={setMinutes}
            />
          }
        />
      </Card>
      {preview.matchWarnings.map(({ match, warnings }) => (
        <Column key={match.id} gap="sm">
          <Text variant="label">{t('football.versus', getMatchSides(match, data))}</Text>
          <ScheduleWarnings warnings={warnings} matchData={{ ...data, matches: preview.matches }} />
        </Column>
      ))}
    </ShiftSheet>
  );
}

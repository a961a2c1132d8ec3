import { getEffectiveKickoff, getShiftedDelay, MAX_DELAY_MINUTES } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Chip } from '../../../../components/Chip.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Row } from '../../../../components/Stack.js';
import { Stepper } from '../../../../components/Stepper.js';
import { formatTime } from '../../../../i18n/formatDates.js';
import { ShiftSheet } from './ShiftSheet.js';

const PRESET_MINUTES = [15, 30, 45, 60];
const STEP_MINUTES = 5;

/** `matches` are today's that have not started. */
export function DelayDaySheet({ data, matches, onClose }) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(PRESET_MINUTES[0]);
  const stepperLabel = t('schedule.shift.delay.stepper');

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
    </ShiftSheet>
  );
}

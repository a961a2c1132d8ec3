import { getEffectiveKickoff, listScheduleWarnings, MAX_DELAY_MINUTES } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Chip } from '../../../components/Chip.js';
import { ScheduleWarnings } from '../../../components/football/ScheduleWarnings.js';
import { StepperRow } from '../../../components/OptionRows.js';
import { Row } from '../../../components/Stack.js';
import { formatDayAndTime, formatTime } from '../../../i18n/formatDates.js';
import { EditorSheet } from './EditorSheet.js';

const PRESET_MINUTES = [0, 15, 30, 60];
const STEP_MINUTES = 5;

export function DelaySheet({ matchData, editor }) {
  const { t } = useTranslation();
  const { match } = matchData;
  const [delayMinutes, setDelayMinutes] = useState(match.delayMinutes);
  const delayedMatch = { ...match, delayMinutes };
  const warnings = listScheduleWarnings({ ...matchData, match: delayedMatch });

  function saveDelay() {
    const message = delayMinutes > 0 ? t('match.delay.current', { count: delayMinutes }) : t('match.saved.noDelay');
    return editor.saveEdit(
      { type: 'setDelay', delayMinutes },
      { message, undoEdit: { type: 'setDelay', delayMinutes: match.delayMinutes } },
    );
  }

  return (
    <EditorSheet
      editor={editor}
      title={t('match.delay.title')}
      subtitle={t('match.delay.subtitle', { time: formatDayAndTime(match.kickoff) })}
      footer={<Button label={t(warnings.length > 0 ? 'match.saveAnyway' : 'match.save')} onPress={saveDelay} />}
    >
      <Row role="radiogroup" isWrapped>
        {PRESET_MINUTES.map((count) => (
          <Chip
            key={count}
            isFlexible
            label={count === 0 ? t('match.delay.none') : t('match.delay.preset', { count })}
            isSelected={count === delayMinutes}
            onPress={() => setDelayMinutes(count)}
          />
        ))}
      </Row>
      <Card variant="inset">
        <StepperRow
          title={t('match.delay.minutes')}
          caption={t('match.delay.newKickoff', { time: formatTime(getEffectiveKickoff(delayedMatch)) })}
          value={delayMinutes}
          min={0}
          max={MAX_DELAY_MINUTES}
          step={STEP_MINUTES}
          onChange={setDelayMinutes}
        />
      </Card>
      <ScheduleWarnings warnings={warnings} matchData={matchData} />
    </EditorSheet>
  );
}

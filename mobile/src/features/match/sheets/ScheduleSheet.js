import { getDelayForKickoff, listAssignableVenues, listScheduleWarnings } from '@cupside/domain';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { ChoiceRow } from '../../../components/ChoiceRow.js';
import { RowGroup } from '../../../components/Card.js';
import { DateTimeField } from '../../../components/DateTimeField.js';
import { formatFieldValue } from '../../../components/dateTimeValues.js';
import { ScheduleWarnings } from '../../../components/football/ScheduleWarnings.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { getPairingName } from '../matchTexts.js';
import { EditorSheet } from './EditorSheet.js';

const EMPTY_KICKOFF_FIELDS = { date: null, time: null };

function formatKickoffFields(kickoff) {
  if (kickoff === null) return EMPTY_KICKOFF_FIELDS;
  return { date: formatFieldValue(kickoff, 'date'), time: formatFieldValue(kickoff, 'time') };
}

/** An unchanged date and time keep the exact instant, and with it the delay. */
function parseKickoffFields({ date, time }, previousKickoff) {
  if (!date || !time) return null;
  const previousFields = formatKickoffFields(previousKickoff);
  return date === previousFields.date && time === previousFields.time
    ? previousKickoff
    : parseISO(`${date}T${time}`).getTime();
}

export function ScheduleSheet({ matchData, editor }) {
  const { t } = useTranslation();
  const { match } = matchData;
  const [kickoffFields, setKickoffFields] = useState(() => formatKickoffFields(match.kickoff));
  const venues = listAssignableVenues({ match, venues: [...matchData.venuesById.values()] });
  const [venueId, setVenueId] = useState(venues.find(({ id }) => id === match.venueId)?.id ?? null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isPostponed = match.status === 'postponed';
  const hasKickoffInput = Boolean(kickoffFields.date || kickoffFields.time);
  const needsKickoff = isPostponed || hasKickoffInput;
  const kickoff = parseKickoffFields(kickoffFields, match.kickoff);
  const delayMinutes = getDelayForKickoff(match, kickoff);
  const warnings = listScheduleWarnings({ ...matchData, match: { ...match, kickoff, venueId, delayMinutes } });

  function saveSchedule() {
    setIsSubmitted(true);
    if (needsKickoff && kickoff === null) return;
    editor.saveEdit({ type: 'setSchedule', kickoff, venueId }, { message: t('match.saved.schedule') });
  }

  return (
    <EditorSheet
      editor={editor}
      title={t(isPostponed ? 'match.actions.reschedule' : 'match.actions.schedule')}
      subtitle={getPairingName(match, matchData)}
      footer={<Button label={t(warnings.length > 0 ? 'match.saveAnyway' : 'match.save')} onPress={saveSchedule} />}
    >
      <Row gap="md" align="flex-start">
        {['date', 'time'].map((mode) => (
          <DateTimeField
            key={mode}
            mode={mode}
            label={t(`match.schedule.${mode}`)}
            value={kickoffFields[mode]}
            errorMessage={isSubmitted && needsKickoff && !kickoffFields[mode] && t(`match.schedule.${mode}Required`)}
            onChange={(value) => setKickoffFields({ ...kickoffFields, [mode]: value })}
            style={styles.field}
          />
        ))}
      </Row>
      <ScheduleWarnings warnings={warnings} matchData={matchData} />
      <Text variant="label">{t('match.schedule.venue')}</Text>
      <RowGroup role="radiogroup">
        {[...venues, { id: null, name: t('match.schedule.noVenue') }].map(({ id, name }) => (
          <ChoiceRow
            key={String(id)}
            icon={id ? 'soccer-field' : 'map-marker-question-outline'}
            aria-label={name}
            title={name}
            isSelected={id === venueId}
            onPress={() => setVenueId(id)}
          />
        ))}
      </RowGroup>
      {hasKickoffInput && !isPostponed && (
        <Button
          variant="link"
          label={t('match.schedule.clear')}
          onPress={() => setKickoffFields(EMPTY_KICKOFF_FIELDS)}
        />
      )}
    </EditorSheet>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });

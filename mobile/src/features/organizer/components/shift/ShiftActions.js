import { groupMatchDay, isShiftable, MINUTE_MS } from '@cupside/domain';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Section } from '../../../../components/Section.js';
import { useNow } from '../../../../components/useNow.js';
import { DelayDaySheet } from './DelayDaySheet.js';
import { PostponeRoundSheet } from './PostponeRoundSheet.js';

/** The dashboard's changes to many matches at once. `data` is that of `useOrganizerQuery`. */
export function ShiftActions({ data }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const dayStart = startOfDay(useNow(MINUTE_MS));
  const matches = data.matches.filter(isShiftable);
  const { today: todayMatches } = groupMatchDay({
    matches,
    dayStart: dayStart.getTime(),
    dayEnd: addDays(dayStart, 1).getTime(),
  });
  const closeSheet = () => setSheetName(null);

  return (
    <>
      {matches.length > 0 && (
        <Section title={t('schedule.shift.title')}>
          <RowGroup>
            {todayMatches.length > 0 && (
              <ListRow
                icon="clock-alert-outline"
                title={t('schedule.shift.delay.title')}
                caption={t('schedule.shift.delay.caption', { count: todayMatches.length })}
                onPress={() => setSheetName('delay')}
              />
            )}
            <ListRow
              icon="calendar-remove-outline"
              title={t('schedule.shift.postpone.title')}
              caption={t('schedule.shift.postpone.caption')}
              onPress={() => setSheetName('postpone')}
            />
          </RowGroup>
        </Section>
      )}
      {sheetName === 'delay' && <DelayDaySheet data={data} matches={todayMatches} onClose={closeSheet} />}
      {sheetName === 'postpone' && <PostponeRoundSheet data={data} matches={matches} onClose={closeSheet} />}
    </>
  );
}

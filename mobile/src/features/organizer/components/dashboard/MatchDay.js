import { groupMatchDay, MINUTE_MS } from '@cupside/domain';
import { startOfDay } from 'date-fns/startOfDay';
import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Section } from '../../../../components/Section.js';
import { useNow } from '../../../../components/useNow.js';
import { OrganizerMatchCard } from '../OrganizerMatchCard.js';

const MAX_MATCH_COUNTS = { live: Infinity, today: 6, overdue: 3, next: 3 };

/** `groupNames` selects and orders the groups of `groupMatchDay`. */
export function MatchDay({ data, groupNames, openRoute }) {
  const { t } = useTranslation();
  const today = startOfDay(useNow(MINUTE_MS));
  const groups = groupMatchDay({
    matches: data.matches,
    dayStart: today.getTime(),
    dayEnd: addDays(today, 1).getTime(),
  });
  const openMatch = (match) => openRoute('MatchManagement', { matchId: match.id });

  return groupNames
    .map((groupName) => [groupName, MAX_MATCH_COUNTS[groupName]])
    .filter(([groupName]) => groups[groupName].length > 0)
    .map(([groupName, maxCount]) => (
      <Section key={groupName} title={t(`organizer.matchDay.${groupName}`)}>
        {groups[groupName].slice(0, maxCount).map((match) => (
          <OrganizerMatchCard key={match.id} match={match} data={data} onPress={openMatch} />
        ))}
        {groups[groupName].length > maxCount && (
          <Button
            variant="link"
            trailingIcon="chevron-right"
            label={t('organizer.matchDay.more', { count: groups[groupName].length - maxCount })}
            onPress={() => openRoute('Tournament')}
          />
        )}
      </Section>
    ));
}

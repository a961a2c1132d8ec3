import { hasStarted } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

function formatEvent(t, event, { teams, rosterEntries }) {
  const author = rosterEntries.find(({ id }) => id === event.playerId) ?? teams.find(({ id }) => id === event.teamId);
  return [
    event.minute !== null && t('football.minute', { minute: event.minute }),
    t(`sync.edits.addEvent.${event.isOwnGoal ? 'ownGoal' : event.type}`),
    author?.name,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The match as everyone else sees it, with its events, so that a duplicate among the held edits can be spotted. */
export function CurrentMatch({ record: { match, events }, teams, rosterEntries }) {
  const { t } = useTranslation();
  return (
    <Card variant="inset" padding="md" gap="sm">
      <Text variant="captionStrong" color="textSecondary">
        {t('sync.currentMatch', { status: t(`football.status.${match.status}`) })}
      </Text>
      {['home', 'away'].map((side) => {
        const team = teams.find(({ id }) => id === match[`${side}TeamId`]);
        return (
          <Row key={side} gap="sm">
            <Crest team={team} />
            <Column isFlexible>
              <Text variant="bodyStrong">{team?.name ?? t('football.undecided')}</Text>
            </Column>
            {hasStarted(match) && <Text variant="numeral">{match[`${side}Score`]}</Text>}
          </Row>
        );
      })}
      {events
        .filter(({ type }) => type !== 'appearance')
        .map((event) => (
          <Text key={event.id} variant="detail" color="textSecondary">
            {formatEvent(t, event, { teams, rosterEntries })}
          </Text>
        ))}
    </Card>
  );
}

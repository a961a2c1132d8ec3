import { hasStarted } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

/** The match as everyone else sees it, without the held edits. */
export function CurrentMatch({ match, teams }) {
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
    </Card>
  );
}

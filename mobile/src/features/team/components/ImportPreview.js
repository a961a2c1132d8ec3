import { LIMITS } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';
import { Banner } from '../../../components/Banner.js';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

function PlannedTeamRow({ teamId, name, existingTeam, newPlayers, skippedPlayerCount, excessPlayerCount }) {
  const { t } = useTranslation();
  const formatPlayer = (player) =>
    player.shirtNumber === null ? player.name : t('teamImport.numberedPlayer', { ...player });
  return (
    <Row gap="md" padding="md" accessible role="listitem">
      <Crest team={{ id: teamId, name }} size={34} />
      <Column isFlexible gap="xs">
        <Row gap="sm" isWrapped>
          <Text variant="bodyStrong">{name}</Text>
          {existingTeam && <Badge tone="warning" label={t('teamImport.alreadyEntered')} />}
        </Row>
        {newPlayers.length > 0 && (
          <Text variant="detail" color="textSecondary">
            {newPlayers.map(formatPlayer).join(' · ')}
          </Text>
        )}
        {skippedPlayerCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('teamImport.skippedPlayers', { count: skippedPlayerCount })}
          </Text>
        )}
        {excessPlayerCount > 0 && (
          <Text variant="label" color="error" role="alert">
            {t('teamImport.excessPlayers', { count: excessPlayerCount, limit: LIMITS.playersPerTeam })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** `plan` comes from `planTeamImport`. */
export function ImportPreview({ plan, tournament, onEditTournament }) {
  const { t } = useTranslation();
  const { plannedTeams, newTeamCount, newPlayerCount, excessTeamCount } = plan;
  return (
    <>
      {excessTeamCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('limits.teams', { limit: tournament.maxTeams })}
          message={t('teamImport.excessTeams', { count: excessTeamCount })}
          action={
            tournament.maxTeams < LIMITS.teams && { label: t('teamImport.raiseLimit'), onPress: onEditTournament }
          }
        />
      )}
      {newTeamCount + newPlayerCount === 0 && <Banner icon="information-outline" title={t('teamImport.nothingNew')} />}
      <Section
        title={t('teamImport.previewTitle', { count: plannedTeams.length })}
        detail={newPlayerCount > 0 ? t('teamImport.newPlayers', { count: newPlayerCount }) : undefined}
      >
        <RowGroup role="list">
          {plannedTeams.map((team) => (
            <PlannedTeamRow key={team.teamId} {...team} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

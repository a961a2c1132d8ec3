import { isCaptain } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { Section } from '../../../components/Section.js';
import { RosterColumnTitles, RosterRow } from './RosterRow.js';

/** `onOpenMenu` is passed only for those who manage the roster. */
export function Roster({ team, players, playerStats, bans, myPlayerId, onOpenPlayer, onOpenMenu }) {
  const { t } = useTranslation();
  if (players.length === 0) {
    return (
      <Section title={t('team.roster.title')}>
        <Card variant="inset" padding="xs">
          <ListRow
            icon="tshirt-crew-outline"
            title={t('team.roster.emptyTitle')}
            caption={t(onOpenMenu ? 'team.roster.emptyForManager' : 'team.roster.emptyForMember')}
          />
        </Card>
      </Section>
    );
  }
  const captainFirstPlayers = [...players].sort((first, second) => isCaptain(second, team) - isCaptain(first, team));
  return (
    <Section
      title={t('team.roster.titleWithCount', { playerCount: players.length })}
      trailing={<RosterColumnTitles hasMenu={Boolean(onOpenMenu)} />}
    >
      <RowGroup>
        {captainFirstPlayers.map((player) => (
          <RosterRow
            key={player.id}
            player={player}
            stats={playerStats.find((row) => row.playerId === player.id)}
            ban={bans.find((ban) => ban.playerId === player.id && ban.remainingMatchCount > 0)}
            isCaptain={isCaptain(player, team)}
            isOwnRow={player.id === myPlayerId}
            onPress={() => onOpenPlayer(player)}
            onOpenMenu={onOpenMenu && (() => onOpenMenu(player))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

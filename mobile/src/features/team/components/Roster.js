import { isCaptain } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { Section } from '../../../components/Section.js';
import { useIsTextLarge } from '../../../components/useIsTextLarge.js';
import { AddPlayerButton } from './AddPlayerButton.js';
import { RosterColumnTitles, RosterRow } from './RosterRow.js';

/** `onOpenMenu` is passed only for those who manage the roster. */
export function Roster({ team, players, playerStats, bans, myPlayerId, onOpenPlayer, onOpenMenu }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const hasPlayers = players.length > 0;
  const hasCount = hasPlayers && !isTextLarge;
  const captainFirstPlayers = [...players].sort((first, second) => isCaptain(second, team) - isCaptain(first, team));
  return (
    <Section
      title={hasCount ? t('team.roster.titleWithCount', { playerCount: players.length }) : t('team.roster.title')}
      trailing={hasPlayers && <RosterColumnTitles hasMenu={Boolean(onOpenMenu)} />}
    >
      <RowGroup>
        {!hasPlayers && (
          <ListRow
            icon="tshirt-crew-outline"
            title={t('team.roster.emptyTitle')}
            caption={t(onOpenMenu ? 'team.roster.emptyForManager' : 'team.roster.emptyForMember')}
          />
        )}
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
        {onOpenMenu && <AddPlayerButton team={team} />}
      </RowGroup>
    </Section>
  );
}

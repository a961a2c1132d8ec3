import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { PLAYER_CARD_SIZE, PlayerCard } from '../../../components/football/PlayerCard.js';
import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { Column } from '../../../components/Stack.js';
import { radii } from '../../../theme/tokens.js';
import { TournamentTotals } from './TournamentTotals.js';

export function PlayerCareerSkeleton() {
  return (
    <SkeletonPage>
      <Column align="center" gap="lg">
        <SkeletonBlock width="88%" height={PLAYER_CARD_SIZE.height} borderRadius={radii.lg} />
        <SkeletonBlock width="100%" height={64} borderRadius={radii.md} />
      </Column>
    </SkeletonPage>
  );
}

/** A `getPlayerCard` result: the card, then `children`, the totals by tournament and the share button. */
export function PlayerCareer({ card, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { name, photoUrl, team, shirtNumber, isCaptain, totals, tournaments } = card;
  return (
    <>
      <PlayerCard {...{ name, photoUrl, team, shirtNumber, isCaptain, totals }} />
      {children}
      {tournaments.length > 0 && (
        <TournamentTotals
          tournaments={tournaments}
          onOpenTournament={(tournamentId) => navigation.push('Tournament', { tournamentId })}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        icon="share-variant-outline"
        label={t('share.action')}
        onPress={() =>
          navigation.navigate('SharePlayerCard', { playerId: card.playerId, tournamentId: params?.tournamentId })
        }
      />
    </>
  );
}

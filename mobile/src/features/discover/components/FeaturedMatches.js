import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { Section } from '../../../components/Section.js';
import { useNow } from '../../../components/useNow.js';
import { useFeaturedMatches } from '../../../queries/discover/featuredMatchQueries.js';
import { useTeamsByIdQuery, useVenuesByIdQuery } from '../../../queries/tournament/tournamentQueries.js';
import { spacing } from '../../../theme/tokens.js';
import { LiveMatchCard } from './LiveMatchCard.js';

// The next card shows at the edge, as the cue to swipe.
const CAROUSEL_MARGIN = 56;

function LiveMatches({ entries, ...cardProps }) {
  const { t } = useTranslation();
  const cardWidth = useWindowDimensions().width - CAROUSEL_MARGIN;
  if (entries.length === 1) return <LiveMatchCard entry={entries[0]} {...cardProps} />;
  return (
    <FlatList
      horizontal
      aria-label={t('discover.myTournaments.liveCount', { count: entries.length })}
      data={entries}
      keyExtractor={({ match }) => `${match.tournamentId}/${match.id}`}
      renderItem={({ item }) => <LiveMatchCard entry={item} style={{ width: cardWidth }} {...cardProps} />}
      initialNumToRender={2}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    />
  );
}

function NextMatch({ entry: { match, tournament, myTeamId, hasMyTeam }, onPress }) {
  const { t } = useTranslation();
  const teamsById = useTeamsByIdQuery(tournament.id).data;
  const venuesById = useVenuesByIdQuery(tournament.id).data;
  if (!teamsById) return null;
  return (
    <Section
      title={t(hasMyTeam ? 'discover.myTournaments.myNextMatch' : 'discover.myTournaments.nextMatch')}
      detail={match.stage === 'league' && t('football.round', { round: match.round })}
    >
      <MatchCard
        match={match}
        title={tournament.name}
        homeTeam={teamsById.get(match.homeTeamId)}
        awayTeam={teamsById.get(match.awayTeamId)}
        venue={venuesById?.get(match.venueId)}
        myTeamId={myTeamId}
        onPress={onPress}
      />
    </Section>
  );
}

/** The live matches and the next one, across `tournaments`. */
export function FeaturedMatches({ tournaments, isStale, onOpenMatch }) {
  const { liveEntries, nextEntry } = useFeaturedMatches(tournaments, useNow(60_000));
  return (
    <>
      {liveEntries.length > 0 && <LiveMatches entries={liveEntries} isStale={isStale} onPress={onOpenMatch} />}
      {nextEntry && <NextMatch entry={nextEntry} onPress={onOpenMatch} />}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

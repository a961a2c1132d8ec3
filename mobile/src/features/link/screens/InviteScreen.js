import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { SkeletonBlock, SkeletonPage } from '../../../components/Skeleton.js';
import { Text } from '../../../components/Text.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useCurrentLinkQuery } from '../../../queries/link/linkQueries.js';
import { useTeamsByIdQuery, useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { radii } from '../../../theme/tokens.js';
import { LinkTicket } from '../components/LinkTicket.js';
import { ShareButtons } from '../components/ShareButtons.js';

const ticketSkeleton = (
  <SkeletonPage>
    <SkeletonBlock width="100%" height={370} borderRadius={radii.lg} />
  </SkeletonPage>
);

/** Shares the current link of `teamId`. `kind` is `team` or `captain`. */
export function InviteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId, teamId, kind } = route.params;
  const query = combineQueries({
    link: useCurrentLinkQuery({ tournamentId, teamId, kind }),
    tournament: useTournamentQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
  });
  const team = query.data?.teamsById.get(teamId);

  return (
    <Screen>
      <Header title={t(`link.kinds.${kind}.name`)} />
      <QueryState query={query} skeleton={ticketSkeleton}>
        {({ link, tournament }) => (
          <>
            <PageScroll onRefresh={query.refetch}>
              <LinkTicket link={link} tournament={tournament} team={team} />
              <Text color="textSecondary" align="center">
                {t(`link.kinds.${kind}.explanation`)}
              </Text>
            </PageScroll>
            <Footer>
              <ShareButtons link={link} tournament={tournament} team={team}>
                <Button
                  variant="text"
                  icon="cog-outline"
                  label={t('link.share.manage')}
                  onPress={() => navigation.replace('TeamLinks', { tournamentId, teamId })}
                />
              </ShareButtons>
            </Footer>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

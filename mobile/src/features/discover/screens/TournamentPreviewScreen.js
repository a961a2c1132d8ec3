import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useRequestAccessMutation, useTournamentPreviewQuery } from '../../../queries/discover/accessQueries.js';

export function TournamentPreviewScreen({ tournamentId, membership }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const query = useTournamentPreviewQuery(tournamentId);
  const requestAccess = useRequestAccessMutation();
  const isPending = membership?.state === 'pending';
  return (
    <Screen>
      <Header />
      <QueryState query={query}>
        {(tournament) => (
          <PageScroll onRefresh={query.refetch}>
            <Text variant="title">{tournament.name}</Text>
          </PageScroll>
        )}
      </QueryState>
      <Footer>
        <Button
          label={t(isPending ? 'discover.preview.pending' : 'discover.preview.request')}
          disabled={isPending}
          isLoading={requestAccess.isPending}
          onPress={() => requestAccess.mutate({ tournamentId }, { onError: showErrorToast })}
        />
      </Footer>
    </Screen>
  );
}

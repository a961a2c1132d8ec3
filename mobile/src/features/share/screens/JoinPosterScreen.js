import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QrCode } from '../../../components/QrCode.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatDateRange, formatDay } from '../../../i18n/formatDates.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useCurrentLinkQuery } from '../../../queries/link/linkQueries.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { PosterPreview } from '../components/PosterPreview.js';
import { PosterScreen } from '../components/PosterScreen.js';

export function JoinPosterScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = combineQueries({
    tournament: useTournamentQuery(tournamentId),
    link: useCurrentLinkQuery({ tournamentId, kind: 'access' }),
  });

  function renderPoster({ tournament, link }) {
    return (
      <PosterPreview
        name={tournament.name}
        title={tournament.name}
        subtitle={`${tournament.town} · ${formatDateRange(tournament)}`}
        note={t('share.join.validUntil', { day: formatDay(link.expiresAt) })}
        onRefresh={query.refetch}
      >
        <Column gap="lg" padding="md" align="center">
          <Text variant="display" align="center">
            {t('share.join.headline')}
          </Text>
          <QrCode value={link.url} />
          <Text color="textSecondary" align="center" style={styles.message}>
            {t('share.join.message')}
          </Text>
        </Column>
      </PosterPreview>
    );
  }

  return <PosterScreen query={query} renderPoster={renderPoster} />;
}

const styles = StyleSheet.create({ message: { maxWidth: 232 } });

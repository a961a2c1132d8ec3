import { useTranslation } from 'react-i18next';
import { formatDay, formatTime } from '../../../i18n/formatDates.js';
import { useShareableDataQuery } from '../../../queries/share/shareQueries.js';
import { FixturesPoster } from '../components/FixturesPoster.js';
import { PosterScreen } from '../components/PosterScreen.js';
import { BracketPoster, TablePoster } from '../components/StandingsPosters.js';

const POSTERS = { fixtures: FixturesPoster, table: TablePoster, bracket: BracketPoster };

export function ShareImageScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, kind } = route.params;
  const query = useShareableDataQuery(tournamentId);
  const KindPoster = POSTERS[kind];
  const note = t('share.asOf', { day: formatDay(query.dataUpdatedAt), time: formatTime(query.dataUpdatedAt) });
  return (
    <PosterScreen
      query={query}
      renderPoster={(data) =>
        data.matches.length > 0 && <KindPoster data={data} note={note} onRefresh={query.refetch} />
      }
    />
  );
}

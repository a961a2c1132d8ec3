import { getChampionId } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Bracket } from '../../../components/football/Bracket.js';
import { StandingsTable } from '../../../components/football/StandingsTable.js';
import { PosterPreview } from './PosterPreview.js';

export function TablePoster({ data: { tournament, matches, teamsById, standingsRows }, ...previewProps }) {
  const { t } = useTranslation();
  const subtitle = t('share.images.table.title');
  return (
    <PosterPreview
      {...previewProps}
      name={`${tournament.name} ${subtitle}`}
      title={tournament.name}
      subtitle={subtitle}
    >
      <StandingsTable
        rows={standingsRows}
        teamsById={teamsById}
        championId={getChampionId({ matches, standingsRows })}
      />
    </PosterPreview>
  );
}

export function BracketPoster({ data: { tournament, matches, teamsById }, ...previewProps }) {
  const { t } = useTranslation();
  const subtitle = t('share.images.bracket.title');
  return (
    <PosterPreview
      {...previewProps}
      name={`${tournament.name} ${subtitle}`}
      title={tournament.name}
      subtitle={subtitle}
    >
      <Bracket matches={matches} teamsById={teamsById} />
    </PosterPreview>
  );
}

import { Banner } from '../../../components/Banner.js';
import { ChampionCard } from '../../../components/football/ChampionCard.js';
import { formatPointsAdjustment } from '../../../i18n/disciplineTexts.js';

/** What the summary tiles do not explain: a title, and points that no result gave. */
export function TeamNotices({ team, hasTable, isChampion }) {
  return (
    <>
      {isChampion && <ChampionCard team={team} />}
      {hasTable && team.pointsAdjustment && (
        <Banner tone="warning" icon="plus-minus-variant" title={formatPointsAdjustment(team.pointsAdjustment)} />
      )}
    </>
  );
}

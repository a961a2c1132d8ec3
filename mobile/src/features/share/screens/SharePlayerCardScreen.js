import { PlayerCard } from '../../../components/football/PlayerCard.js';
import { usePlayerCardQuery } from '../../../queries/player/playerQueries.js';
import { PosterPreview } from '../components/PosterPreview.js';
import { PosterScreen } from '../components/PosterScreen.js';

export function SharePlayerCardScreen({ route }) {
  const query = usePlayerCardQuery(route.params);

  function renderPoster(card) {
    return (
      card && (
        <PosterPreview name={card.name} onRefresh={query.refetch}>
          <PlayerCard {...card} />
        </PosterPreview>
      )
    );
  }

  return <PosterScreen query={query} renderPoster={renderPoster} />;
}

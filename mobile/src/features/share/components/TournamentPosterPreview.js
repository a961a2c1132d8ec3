import { PosterPreview } from './PosterPreview.js';

/** A poster that has the tournament's name as its title, and both that name and `subtitle` in its file name. */
export function TournamentPosterPreview({ tournament, subtitle, ...previewProps }) {
  return (
    <PosterPreview
      {...previewProps}
      name={`${tournament.name} ${subtitle}`}
      title={tournament.name}
      subtitle={subtitle}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner.js';
import { Sheet } from '../../../../components/overlay/Sheet.js';
import { Text } from '../../../../components/Text.js';
import { OrganizerMatchCard } from '../OrganizerMatchCard.js';

const MAX_LISTED_MATCH_COUNT = 20;

export function VenueInUseSheet({ venue, blockingMatches, data, onMatchPress, onClose }) {
  const { t } = useTranslation();
  const unlistedCount = blockingMatches.length - MAX_LISTED_MATCH_COUNT;
  return (
    <Sheet title={t('organizer.venues.inUseTitle')} subtitle={venue.name} onClose={onClose}>
      <Banner
        tone="warning"
        icon="calendar-alert"
        title={t('errors.venue-in-use', { count: blockingMatches.length })}
        message={t('organizer.venues.inUseMessage')}
      />
      {blockingMatches.slice(0, MAX_LISTED_MATCH_COUNT).map((match) => (
        <OrganizerMatchCard key={match.id} match={match} data={data} onPress={onMatchPress} />
      ))}
      {unlistedCount > 0 && (
        <Text variant="detail" color="textSecondary" align="center">
          {t('organizer.venues.moreMatches', { count: unlistedCount })}
        </Text>
      )}
    </Sheet>
  );
}

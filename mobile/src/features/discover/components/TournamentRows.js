import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { TournamentTile } from '../../../components/football/TournamentTile.js';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { SkeletonBlock } from '../../../components/Skeleton.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatDateRange } from '../../../i18n/formatDates.js';
import { useTournamentPreviewQuery } from '../../../queries/discover/accessQueries.js';
import { useMyTeamSummary } from '../../../queries/discover/myTournamentQueries.js';
import { usePendingRequestsQuery } from '../../../queries/discover/requestQueries.js';
import { isOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { spacing } from '../../../theme/tokens.js';

const ROLE_TONES = { organizer: 'strong', captain: 'accent', player: 'success', follower: 'neutral' };

/** `badge` is the props of a `Badge`. */
function TournamentRow({ tournament, badge, caption, isCaptionEmphasized, onPress }) {
  return (
    <Touchable aria-label={[tournament.name, badge.label, caption].join(', ')} onPress={onPress} style={styles.row}>
      <TournamentTile tournament={tournament} />
      <Column gap="xs" isFlexible>
        <Text variant="bodyStrong" weight={700} numberOfLines={2}>
          {tournament.name}
        </Text>
        <Row isWrapped style={styles.details}>
          <Badge {...badge} />
          <Text
            variant={isCaptionEmphasized ? 'label' : 'detail'}
            color={isCaptionEmphasized ? 'warning' : 'textSecondary'}
            style={styles.caption}
          >
            {caption}
          </Text>
        </Row>
      </Column>
      <Icon name="chevron-right" color="textTertiary" />
    </Touchable>
  );
}

export function CurrentTournamentRow({ membership, tournament, onPress }) {
  const { t } = useTranslation();
  const isOrganizing = isOrganizer(membership);
  const requests = usePendingRequestsQuery(tournament.id, { enabled: isOrganizing }).data;
  const { isCaptain, rank } = useMyTeamSummary(tournament);
  const requestCount = isOrganizing ? (requests?.length ?? 0) : 0;
  const role = isCaptain && !isOrganizing ? 'captain' : membership.role;

  function formatCaption() {
    if (requestCount > 0) return t('discover.myTournaments.requestCount', { count: requestCount });
    if (isOrganizing && tournament.status === 'draft') return t('discover.myTournaments.status.draft');
    return rank ? t('discover.myTournaments.rank', { count: rank, ordinal: true }) : formatDateRange(tournament);
  }

  return (
    <TournamentRow
      tournament={tournament}
      badge={{ tone: ROLE_TONES[role], label: t(`discover.myTournaments.role.${role}`) }}
      caption={formatCaption()}
      isCaptionEmphasized={requestCount > 0}
      onPress={onPress}
    />
  );
}

export function PastTournamentRow({ tournament, onPress }) {
  const { t } = useTranslation();
  return (
    <TournamentRow
      tournament={tournament}
      badge={{ label: t(`discover.myTournaments.status.${tournament.status}`) }}
      caption={formatDateRange(tournament, 'longDate')}
      onPress={onPress}
    />
  );
}

/** The user is not a member yet, so the row shows public fields. */
export function PendingTournamentRow({ tournamentId, onPress }) {
  const { t } = useTranslation();
  const { data: tournament, error } = useTournamentPreviewQuery(tournamentId);
  if (error?.code === 'tournament-unavailable')
    return (
      <ListRow icon="flag-checkered" tone="neutral" title={t('discover.myTournaments.unavailable')} onPress={onPress} />
    );
  if (!tournament && error)
    return <ListRow icon="cloud-off-outline" tone="neutral" title={t('common.loadFailed')} onPress={onPress} />;
  if (!tournament) {
    return (
      <Row gap="md" padding="md">
        <SkeletonBlock width={48} height={48} borderRadius={12} />
        <SkeletonBlock width="55%" />
      </Row>
    );
  }
  return (
    <TournamentRow
      tournament={tournament}
      badge={{ tone: 'warning', icon: 'clock-outline', label: t('discover.access.pending') }}
      caption={tournament.town}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
  caption: { flexShrink: 1 },
});

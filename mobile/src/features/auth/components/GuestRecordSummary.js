import { getDisplayName } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Banner } from '../../../components/Banner.js';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { SummaryTiles } from '../../../components/SummaryTiles.js';
import { Text } from '../../../components/Text.js';
import { useOwnPlayerCardQuery } from '../../../queries/player/playerQueries.js';
import { useUnsentEdits } from '../../../queries/queue/useUnsentEdits.js';
import { useSession } from '../../../queries/session/SessionContext.js';

/** The signed-in guest's record, for their choice whether to add it to an account. */
export function GuestRecordSummary({ tournamentCount }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const totals = useOwnPlayerCardQuery().data?.totals;
  const { waitingEntries, heldEntries } = useUnsentEdits();
  const unsentCount = waitingEntries.length + heldEntries.length;
  const name = getDisplayName(user);

  return (
    <>
      <Card variant="accent">
        <ListRow
          leading={<Avatar id={user.playerId} name={name} />}
          title={name}
          caption={t('member.guestMerge.guest')}
        />
      </Card>
      <SummaryTiles
        tiles={[
          { label: t('member.guestMerge.tournaments'), value: tournamentCount },
          { label: t('member.guestMerge.appearances'), value: totals?.appearanceCount ?? '–' },
          { label: t('member.guestMerge.goals'), value: totals?.goalCount ?? '–' },
        ]}
      />
      <Text variant="detail" color="textSecondary">
        {t('member.guestMerge.declineNote')}
      </Text>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('member.guestMerge.unsentWarning', { count: unsentCount })}
        />
      )}
    </>
  );
}

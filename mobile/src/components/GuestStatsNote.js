import { useTranslation } from 'react-i18next';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';

/** What a guest keeps by registering. `totals` is undefined until it has loaded. */
export function GuestStatsNote({ totals }) {
  const { t } = useTranslation();
  const caption = totals?.appearanceCount
    ? t('player.guestStats.totals', {
        goals: t('player.counts.goalCount', { count: totals.goalCount }),
        appearances: t('player.counts.appearanceCount', { count: totals.appearanceCount }),
      })
    : t('player.guestStats.noTotals');
  return (
    <Card variant="accent">
      <ListRow icon="soccer" tone="brand" title={t('player.guestStats.title')} caption={caption} />
    </Card>
  );
}

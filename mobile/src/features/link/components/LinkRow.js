import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatRelativeDay } from '../../../i18n/formatDates.js';

const STATUS_TONES = { active: 'success', expired: 'neutral', revoked: 'error' };

/** Only an active link can be opened. */
export function LinkRow({ link, team, status, onPress }) {
  const { t } = useTranslation();
  const isActive = status === 'active';
  const validity =
    status !== 'revoked' && t(`link.list.validity.${status}`, { day: formatRelativeDay(link.expiresAt) });
  return (
    <Card>
      <ListRow
        leading={
          team ? (
            <Crest team={team} size={40} />
          ) : (
            <IconTile icon="ticket-confirmation-outline" tone={isActive ? 'accent' : 'neutral'} />
          )
        }
        title={t(`link.kinds.${link.kind}.name`)}
        caption={[team?.name, validity].filter(Boolean).join('\n')}
        trailing={
          <Column gap="xs" align="flex-end">
            <Badge tone={STATUS_TONES[status]} label={t(`link.list.status.${status}`)} />
            <Text variant="caption" color="textSecondary" isTabular>
              {t('link.list.useCount', { count: link.uses })}
            </Text>
          </Column>
        }
        onPress={isActive ? onPress : undefined}
      />
    </Card>
  );
}

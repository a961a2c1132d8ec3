import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { Icon } from '../../../components/Icon.js';
import { IconTile } from '../../../components/IconTile.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatRelativeDay } from '../../../i18n/formatDates.js';
import { spacing } from '../../../theme/tokens.js';

const STATUS_TONES = { active: 'success', closed: 'neutral', expired: 'neutral', revoked: 'error' };

/** Only an active link can be opened. `status` is `closed` for an otherwise active link of an ended tournament. */
export function LinkRow({ link, team, status, onPress }) {
  const { t } = useTranslation();
  const isActive = status === 'active';
  const content = (
    <Row gap="md" padding="md">
      {team ? (
        <Crest team={team} size={40} />
      ) : (
        <IconTile icon="ticket-confirmation-outline" tone={isActive ? 'accent' : 'neutral'} />
      )}
      <Column isFlexible>
        <Row isWrapped style={styles.line}>
          <Text variant="bodyStrong">{t(`link.kinds.${link.kind}.name`)}</Text>
          <Badge tone={STATUS_TONES[status]} label={t(`link.list.status.${status}`)} />
        </Row>
        {team && <Text variant="detail">{team.name}</Text>}
        <Row isWrapped style={styles.line}>
          <Text variant="detail" weight={600} color="textSecondary">
            {t('link.list.useCount', { count: link.uses })}
          </Text>
          {(isActive || status === 'expired') && (
            <Text variant="detail" color="textSecondary">
              {t(`link.list.validity.${status}`, { day: formatRelativeDay(link.expiresAt) })}
            </Text>
          )}
        </Row>
      </Column>
      {isActive && <Icon name="chevron-right" color="textTertiary" />}
    </Row>
  );
  return <Card>{isActive ? <Touchable onPress={onPress}>{content}</Touchable> : content}</Card>;
}

const styles = StyleSheet.create({ line: { columnGap: spacing.sm } });

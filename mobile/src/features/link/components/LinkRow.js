import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

/** Only an active link can be opened. `link` is an item of `listLinksByStatus`. */
export function LinkRow({ link, team, onPress }) {
  const { t } = useTranslation();
  const { status } = link;
  const isActive = status === 'active';
  const nameColor = isActive ? 'text' : 'textSecondary';
  const content = (
    <Row gap="md" padding="md">
      {team ? (
        <View style={!isActive && styles.inactiveCrest}>
          <Crest team={team} size={40} />
        </View>
      ) : (
        <IconTile icon="ticket-confirmation-outline" tone={isActive ? 'accent' : 'neutral'} />
      )}
      <Column isFlexible>
        <Row isWrapped style={styles.line}>
          <Text variant="bodyStrong" color={nameColor}>
            {t(`link.kinds.${link.kind}.name`)}
          </Text>
          <Badge tone={STATUS_TONES[status]} label={t(`link.list.status.${status}`)} />
        </Row>
        {team && (
          <Text variant="detail" color={nameColor}>
            {team.name}
          </Text>
        )}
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

const styles = StyleSheet.create({ line: { columnGap: spacing.sm }, inactiveCrest: { opacity: 0.45 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { spacing } from '../../../theme/tokens.js';
import { describeMember } from '../describeMember.js';

export function MemberRow({ member, directory, isOwnRow, trailingIcon, onPress }) {
  const { t } = useTranslation();
  const { avatar, team, status, badge } = describeMember({ t, member, directory });
  return (
    <Card variant={isOwnRow ? 'accent' : 'outlined'}>
      <Touchable
        aria-label={[member.displayName, badge?.label, status].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <Avatar {...avatar} />
        <Column isFlexible>
          <Row isWrapped style={styles.nameRow}>
            <Text variant="bodyStrong" style={styles.text}>
              {member.displayName}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Row gap="xs">
            {team && <Crest team={team} size={14} />}
            <Text variant="detail" color="textSecondary" style={styles.text}>
              {status}
            </Text>
          </Row>
        </Column>
        <Icon name={trailingIcon} color="textTertiary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  nameRow: { columnGap: spacing.sm },
  text: { flexShrink: 1 },
});

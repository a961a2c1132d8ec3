import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Badge } from '../../../components/Badge.js';
import { Crest } from '../../../components/football/Crest.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useIsTextLarge } from '../../../components/useIsTextLarge.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { describeMember } from '../describeMember.js';

/** The rows of a virtualized list draw one card between them, which `isFirst` and `isLast` close. */
export function MemberRow({ member, directory, isOwnRow, isFirst, isLast, trailingIcon, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { avatar, team, status, badge } = describeMember({ t, member, directory });
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <Touchable
        aria-label={[member.displayName, badge?.label, status].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.row, isOwnRow && styles.ownRow]}
      >
        {!isTextLarge && <Avatar {...avatar} />}
        <Column isFlexible>
          <Row isWrapped style={styles.nameRow}>
            <Text variant="bodyStrong" style={styles.text}>
              {member.displayName}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Row gap="xs">
            {team && <Crest team={team} size={14} />}
            <Text variant="detail" color="textSecondary" numberOfLines={isTextLarge ? 2 : 1} style={styles.text}>
              {status}
            </Text>
          </Row>
        </Column>
        <Icon name={trailingIcon} color="textTertiary" />
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    segment: {
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.outline,
      borderTopColor: colors.separator,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    firstSegment: { borderTopColor: colors.outline, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
    lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    ownRow: { backgroundColor: colors.accentTint },
    nameRow: { columnGap: spacing.sm },
    text: { flexShrink: 1 },
  });

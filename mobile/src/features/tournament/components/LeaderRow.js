import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Separator } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { NameText } from '../../../components/football/NameText.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useStyles } from '../../../theme/ThemeContext.js';

function CardCount({ type, count }) {
  return (
    <Row>
      <EventIcon type={type} />
      <Text variant="numeral" weight={count > 0 ? 800 : 500} color={count > 0 ? 'text' : 'textTertiary'}>
        {count}
      </Text>
    </Row>
  );
}

/** An item of `buildLeaders`. The rows of a virtualized list draw one card between them, by `isFirst` and `isLast`. */
export function LeaderRow({ leader, category, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const detail =
    category === 'appearances'
      ? t('tournament.stats.goalCount', { count: leader.goalCount })
      : t('tournament.stats.appearanceCount', { count: leader.appearanceCount });
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Separator />}
      <Touchable
        aria-label={leader.summary}
        disabled={!leader.hasPlayerCard}
        onPress={() => onPress(leader.playerId)}
        style={styles.row}
      >
        <Text
          variant="label"
          color="textSecondary"
          align="center"
          isTabular
          maxFontSizeMultiplier={1.3}
          style={styles.rank}
        >
          {leader.rank}
        </Text>
        <Avatar {...leader.avatar} />
        <Column isFlexible>
          <NameText
            name={leader.name}
            variant="bodyStrong"
            color={leader.hasPlayerCard ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1.5}
          />
          <Row gap="xs">
            {leader.team && <Crest team={leader.team} size={14} />}
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.caption}
            >
              {[leader.team?.name, category !== 'cards' && detail].filter(Boolean).join(' · ')}
            </Text>
          </Row>
        </Column>
        {category === 'cards' ? (
          <Row gap="sm">
            <CardCount type="yellow" count={leader.yellowCardCount} />
            <CardCount type="red" count={leader.redCardCount} />
          </Row>
        ) : (
          <Text variant="numeral">{leader.count}</Text>
        )}
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    item: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
    firstItem: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
    lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingRight: spacing.lg },
    rank: { minWidth: 20 },
    caption: { flexShrink: 1 },
  });

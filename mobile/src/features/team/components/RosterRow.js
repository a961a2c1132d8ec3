import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Badge } from '../../../components/Badge.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatBan } from '../../../i18n/disciplineTexts.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../../../theme/tokens.js';
import { RowMenuButton } from './RowMenuButton.js';

const MIN_WIDTH_FOR_AVATAR = 360;
const CELL_WIDTH = 36;
const MAX_CELL_FONT_SCALE = 1.3;

function CellText(props) {
  const { fontScale } = useWindowDimensions();
  const width = CELL_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CELL_FONT_SCALE);
  return <Text align="center" isTabular maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={{ width }} {...props} />;
}

export function RosterColumnTitles({ hasMenu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row aria-hidden style={hasMenu ? styles.titlesBeforeMenu : styles.titles}>
      <CellText variant="caption" weight={600} color="textSecondary">
        {t('team.roster.appearances')}
      </CellText>
      <CellText variant="caption" weight={600} color="textSecondary">
        {t('team.roster.goals')}
      </CellText>
    </Row>
  );
}

export function RosterRow({ player, stats, ban, isCaptain, isOwnRow, onPress, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const { appearanceCount = 0, goalCount = 0 } = stats ?? {};
  const labelParts = [
    player.name,
    isOwnRow && t('team.roster.you'),
    isCaptain && t('team.roster.captain'),
    player.shirtNumber !== null && t('team.roster.shirt', { shirtNumber: player.shirtNumber }),
    t('team.roster.appearanceCount', { count: appearanceCount }),
    t('team.roster.goalCount', { count: goalCount }),
    ban && formatBan(ban),
    player.isWaiting && t('football.waiting'),
  ];
  return (
    <Row style={isOwnRow && styles.ownRow}>
      {isOwnRow && <View style={styles.ownEdge} />}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.main, !onOpenMenu && styles.titles]}
      >
        <CellText variant="label" color="textSecondary">
          {player.shirtNumber ?? '–'}
        </CellText>
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && (
          <Avatar id={player.id} name={player.name} photoUrl={player.photoUrl} size={36} />
        )}
        <Row isFlexible isWrapped style={styles.name}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.nameText}>
            {player.name}
          </Text>
          {isCaptain && <Badge tone="brand" label={t('team.roster.captain')} />}
          {ban && (
            <Text variant="captionStrong" color="error" style={styles.nameText}>
              {formatBan(ban)}
            </Text>
          )}
          {player.isWaiting && (
            <Text variant="caption" color="warning">
              {t('football.waiting')}
            </Text>
          )}
        </Row>
        <CellText color="textSecondary">{appearanceCount}</CellText>
        <CellText weight={goalCount > 0 ? 800 : 400} color={goalCount > 0 ? 'text' : 'textSecondary'}>
          {goalCount}
        </CellText>
      </Touchable>
      {onOpenMenu && <RowMenuButton name={player.name} onPress={onOpenMenu} />}
    </Row>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    main: { flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
    name: { columnGap: spacing.sm, rowGap: 2, paddingLeft: spacing.sm },
    nameText: { flexShrink: 1 },
    titles: { marginRight: spacing.sm },
    titlesBeforeMenu: { marginRight: TOUCH_TARGET },
    ownRow: { backgroundColor: colors.accentTint },
    ownEdge: { position: 'absolute', top: 0, bottom: 0, width: 4, backgroundColor: colors.accent },
  });

import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatSignedPoints } from '../../i18n/disciplineTexts.js';
import { useStyles } from '../../theme/ThemeContext.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { FontScalingContext, Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Crest } from './Crest.js';

const COLUMN_WIDTHS = { matchCount: 24, winCount: 24, drawCount: 24, lossCount: 24, goalDifference: 34, points: 34 };
const NARROW_FIELDS = ['matchCount', 'goalDifference', 'points'];
const FULL_TABLE_MIN_WIDTH = 350;
const MAX_FONT_SCALE = 1.3;

/** Won, drawn and lost give way to the team's name on a narrow screen or with large text. */
function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  const scale = useContext(FontScalingContext) ? Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE) : 1;
  const fields = width / scale < FULL_TABLE_MIN_WIDTH ? NARROW_FIELDS : Object.keys(COLUMN_WIDTHS);
  return fields.map((field) => ({ field, style: { width: COLUMN_WIDTHS[field] * scale } }));
}

function getCellProps(field, value) {
  if (field === 'points') return { size: 18, weight: 800, children: value };
  if (field !== 'goalDifference' || value === 0) return { color: 'textSecondary', children: value };
  return value > 0
    ? { color: 'success', weight: 600, children: `+${value}` }
    : { color: 'error', weight: 600, children: `−${-value}` };
}

function Cell(props) {
  return <Text variant="detail" align="center" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function TableHeader({ columns }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const cellProps = { variant: 'captionStrong', weight: 600, color: 'textSecondary' };
  return (
    <Row style={styles.header} aria-hidden>
      <Cell {...cellProps} style={styles.rank}>
        {t('football.table.columns.rank')}
      </Cell>
      <Cell {...cellProps} align="left" style={styles.teamHeading}>
        {t('football.table.columns.team')}
      </Cell>
      {columns.map(({ field, style }) => (
        <Cell key={field} {...cellProps} {...(field === 'points' && { color: 'text', weight: 700 })} style={style}>
          {t(`football.table.columns.${field}`)}
        </Cell>
      ))}
    </Row>
  );
}

function TeamRow({ row, team, columns, isRanked, isChampion, isQualifying, isMyTeam, isExpanded, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLeader = isRanked && row.rank === 1;
  const summary = t('football.table.rowSummary', { ...row, teamName: team.name, count: row.points });
  const adjustmentText =
    team.pointsAdjustment &&
    t('football.table.adjustment', { points: formatSignedPoints(team.pointsAdjustment.points) });
  const noteTexts = [team.isWithdrawn && t('football.withdrawn'), adjustmentText].filter(Boolean);
  return (
    <Touchable
      aria-label={[summary, ...noteTexts, ...(isQualifying ? [t('football.table.qualifying')] : [])].join(', ')}
      aria-expanded={isExpanded}
      disabled={!onPress}
      onPress={() => onPress(team.id)}
      style={styles.row}
    >
      {isQualifying ? (
        <View style={styles.rank}>
          <View style={styles.qualifyingMark}>
            <Cell variant="captionStrong" weight={800} color="page">
              {row.rank}
            </Cell>
          </View>
        </View>
      ) : (
        <Cell weight={isLeader ? 800 : 600} color={isLeader ? 'text' : 'textSecondary'} style={styles.rank}>
          {isRanked ? row.rank : '–'}
        </Cell>
      )}
      <Row gap="sm" isFlexible>
        <Crest team={team} />
        <Column style={styles.name}>
          <Text
            variant="label"
            weight={isMyTeam ? 700 : 600}
            color={team.isWithdrawn ? 'textSecondary' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.6}
          >
            {team.name}
          </Text>
          {noteTexts.length > 0 && (
            <Text variant="caption" color="warning" maxFontSizeMultiplier={1.6}>
              {noteTexts.join(' · ')}
            </Text>
          )}
        </Column>
        {isChampion && <Icon name="trophy" size={15} color="accentText" />}
      </Row>
      {columns.map(({ field, style }) => (
        <Cell key={field} {...getCellProps(field, row[field])} style={style} />
      ))}
    </Touchable>
  );
}

/** `rows` are one table of `computeStandings`. `renderDetails(row)` fills the row of `expandedTeamId`. */
export function StandingsTable({
  rows,
  teamsById,
  myTeamId,
  championId,
  qualifyingTeamIds = [],
  expandedTeamId,
  onTeamPress,
  renderDetails,
}) {
  const styles = useStyles(createStyles);
  const columns = useColumns();
  const isRanked = rows.some((row) => row.matchCount > 0);
  return (
    <Card>
      <TableHeader columns={columns} />
      {rows.map((row) => {
        const isMyTeam = row.teamId === myTeamId;
        const isExpanded = row.teamId === expandedTeamId;
        return (
          <View key={row.teamId} style={[styles.item, isExpanded && styles.expandedItem, isMyTeam && styles.myItem]}>
            {isMyTeam && <View style={styles.myEdge} />}
            <TeamRow
              {...{ row, columns, isRanked, isMyTeam, isExpanded }}
              team={teamsById.get(row.teamId)}
              isChampion={row.teamId === championId}
              isQualifying={qualifyingTeamIds.includes(row.teamId)}
              onPress={onTeamPress}
            />
            {isExpanded && renderDetails(row)}
          </View>
        );
      })}
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    header: { minHeight: 34, paddingHorizontal: spacing.xs, backgroundColor: colors.inset },
    teamHeading: { flex: 1 },
    item: { borderTopWidth: 1, borderColor: colors.separator },
    expandedItem: { backgroundColor: colors.inset },
    myItem: { backgroundColor: colors.accentTint },
    myEdge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, backgroundColor: colors.accent },
    row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
    rank: { minWidth: 26 },
    qualifyingMark: {
      alignSelf: 'center',
      justifyContent: 'center',
      minWidth: 18,
      minHeight: 18,
      marginRight: 2,
      borderRadius: 9,
      backgroundColor: colors.success,
    },
    name: { flexShrink: 1 },
  });

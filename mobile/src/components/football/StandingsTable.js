import { getTeamScore, hasTeam } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatSignedPoints } from '../../i18n/disciplineTexts.js';
import { useStyles } from '../../theme/ThemeContext.js';
import { Card } from '../Card.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Crest } from './Crest.js';
import { NameText } from './NameText.js';
import { PulsingDot } from './PulsingDot.js';
import { useTextScale } from './useTextScale.js';

const COLUMN_WIDTHS = { matchCount: 24, winCount: 24, drawCount: 24, lossCount: 24, goalDifference: 34, points: 34 };
const RANK_WIDTH = 28;
const NARROW_FIELDS = ['matchCount', 'goalDifference', 'points'];
const FULL_TABLE_MIN_WIDTH = 350;
const MAX_FONT_SCALE = 1.3;

/** Won, drawn and lost give way to the team's name on a narrow screen or with large text. */
function useColumns() {
  const { width } = useWindowDimensions();
  const scale = useTextScale(MAX_FONT_SCALE);
  const fields = width / scale < FULL_TABLE_MIN_WIDTH ? NARROW_FIELDS : Object.keys(COLUMN_WIDTHS);
  return fields.map((field) => ({ field, style: { width: COLUMN_WIDTHS[field] * scale } }));
}

const useRankStyle = () => ({ width: RANK_WIDTH * useTextScale(MAX_FONT_SCALE) });

function getCellProps(field, value) {
  if (field === 'points') return { size: 18, weight: 800, children: value < 0 ? formatSignedPoints(value) : value };
  if (field !== 'goalDifference' || value === 0) return { color: 'textSecondary', children: value };
  return { color: value > 0 ? 'success' : 'error', weight: 600, children: formatSignedPoints(value) };
}

function Cell(props) {
  return <Text variant="detail" align="center" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function TableHeader({ columns }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const rankStyle = useRankStyle();
  const cellProps = { variant: 'captionStrong', weight: 600, color: 'textSecondary' };
  return (
    <Row style={styles.header} aria-hidden>
      <Cell {...cellProps} style={rankStyle}>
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

function TeamRow({ row, team, liveScore, columns, isRanked, isChampion, isQualifying, isMyTeam, isExpanded, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const rankStyle = useRankStyle();
  const isLeader = isRanked && row.rank === 1;
  const summary = t('football.table.rowSummary', { ...row, teamName: team.name, count: row.points });
  const adjustmentText =
    team.pointsAdjustment &&
    t('football.table.adjustment', { points: formatSignedPoints(team.pointsAdjustment.points) });
  const liveText = liveScore && t('football.table.liveScore', liveScore);
  const noteTexts = [team.isWithdrawn && t('football.withdrawn'), adjustmentText].filter(Boolean);
  return (
    <Touchable
      aria-label={[summary, ...noteTexts, liveText, isQualifying && t('football.table.qualifying')]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={isExpanded}
      disabled={!onPress}
      onPress={() => onPress(team.id)}
      style={styles.row}
    >
      {isQualifying ? (
        <View style={rankStyle}>
          <View style={styles.qualifyingMark}>
            <Cell variant="captionStrong" weight={800} color="page" maxFontSizeMultiplier={1.1}>
              {row.rank}
            </Cell>
          </View>
        </View>
      ) : (
        <Cell weight={isLeader ? 800 : 600} color={isLeader ? 'text' : 'textSecondary'} style={rankStyle}>
          {isRanked ? row.rank : '–'}
        </Cell>
      )}
      <Row gap="sm" isFlexible>
        <Crest team={team} />
        <Column style={styles.name}>
          <NameText
            name={team.name}
            weight={isMyTeam ? 700 : 600}
            color={team.isWithdrawn ? 'textSecondary' : 'text'}
            maxFontSizeMultiplier={1.5}
          />
          {liveText && (
            <Row gap="xs">
              <PulsingDot color="error" />
              <Text variant="captionStrong" color="error" maxFontSizeMultiplier={1.5}>
                {liveText}
              </Text>
            </Row>
          )}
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

/**
 * `rows` are one table of `computeStandings`. `renderDetails(row)` fills the row of `expandedTeamId`, and the teams of
 * `liveMatches` show their current score.
 */
export function StandingsTable({
  rows,
  teamsById,
  myTeamId,
  championId,
  qualifyingTeamIds = [],
  liveMatches = [],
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
        const liveMatch = liveMatches.find((match) => hasTeam(match, row.teamId));
        return (
          <View key={row.teamId} style={[styles.item, isExpanded && styles.expandedItem, isMyTeam && styles.myItem]}>
            {isMyTeam && <View style={styles.myEdge} />}
            <TeamRow
              {...{ row, columns, isRanked, isMyTeam, isExpanded }}
              team={teamsById.get(row.teamId)}
              liveScore={liveMatch && getTeamScore(liveMatch, row.teamId)}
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

import { listTeamResults } from '@cupside/domain';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { FormGuide } from '../../../components/football/FormGuide.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../theme/tokens.js';

/** Why `row` ranks where it does against its neighbours on equal points. */
function listTieExplanations({ t, row, rows, teamsById }) {
  if (row.matchCount === 0) return [];
  const index = rows.indexOf(row);
  const [rowAbove, rowBelow] = [rows[index - 1], rows[index + 1]];
  const getTeamName = ({ teamId }) => teamsById.get(teamId).name;
  return [
    rowAbove?.tiebreaker && t(`football.table.below.${rowAbove.tiebreaker}`, { teamName: getTeamName(rowAbove) }),
    [rowAbove?.rank, rowBelow?.rank].includes(row.rank) && t('football.table.sharedRank'),
    rowBelow && row.tiebreaker && t(`football.table.above.${row.tiebreaker}`, { teamName: getTeamName(rowBelow) }),
  ].filter(Boolean);
}

export function StandingsRowDetails({ row, rows, matches, teamsById, onViewTeam }) {
  const { t } = useTranslation();
  const tieExplanations = listTieExplanations({ t, row, rows, teamsById });
  return (
    <Column style={styles.details}>
      <FormGuide results={listTeamResults({ matches, teamId: row.teamId })} teamsById={teamsById} />
      {tieExplanations.length > 0 && (
        <Row gap="xs" align="flex-start" style={styles.tie}>
          <Icon name="scale-balance" size={16} color="textSecondary" />
          <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.text}>
            {tieExplanations.join(' ')}
          </Text>
        </Row>
      )}
      <Row isWrapped justify="space-between" style={styles.footer}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
          <Trans
            i18nKey="football.table.goals"
            values={row}
            components={{ number: <Text variant="captionStrong" maxFontSizeMultiplier={1.5} /> }}
          />
        </Text>
        <Button
          variant="link"
          label={t('football.table.viewTeam')}
          trailingIcon="chevron-right"
          onPress={() => onViewTeam(row.teamId)}
          style={styles.link}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.xs, paddingLeft: spacing.xxxl, paddingRight: spacing.sm },
  tie: { marginTop: spacing.md },
  text: { flex: 1 },
  footer: { columnGap: spacing.md, marginTop: spacing.xs },
  link: { paddingHorizontal: 0, gap: 0 },
});

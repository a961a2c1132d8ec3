import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip.js';
import { Crest } from '../../../components/football/Crest.js';
import { ListRow } from '../../../components/ListRow.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatQualifierName } from '../../../i18n/matchNames.js';
import { useTheme } from '../../../theme/ThemeContext.js';
import { spacing } from '../../../theme/tokens.js';

/** One qualifier slot. `teamId` is from `resolveQualifiers`, and `choiceTeamIds` are the tied teams that can take it. */
export function QualifierRow({ slot, teamId, choiceTeamIds, points, teamsById, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const team = teamsById.get(teamId);
  const slotName = formatQualifierName(slot);
  const replacedTeam = slot.teamId !== teamId && teamsById.get(slot.teamId);
  return (
    <Column style={(replacedTeam || choiceTeamIds.length > 1) && { backgroundColor: colors.warningTint }}>
      <ListRow
        leading={<Crest team={team} size={32} />}
        title={team?.name ?? t(teamId === null ? 'competition.qualifiers.vacant' : 'football.undecided')}
        caption={
          replacedTeam ? t('competition.qualifiers.replaces', { slotName, teamName: replacedTeam.name }) : slotName
        }
        trailing={
          team && (
            <Text variant="bodyStrong" weight={800} maxFontSizeMultiplier={1.3}>
              {t('competition.qualifiers.points', { count: points })}
            </Text>
          )
        }
      />
      {choiceTeamIds.length > 1 && (
        <Column style={styles.tie}>
          <Text variant="detail" color="warning">
            {t('competition.qualifiers.tie')}
          </Text>
          <Row isWrapped role="radiogroup" aria-label={slotName} style={styles.choices}>
            {choiceTeamIds.map((choiceId) => (
              <Column key={choiceId} style={styles.choice}>
                <Chip
                  label={teamsById.get(choiceId).name}
                  isSelected={choiceId === teamId}
                  onPress={() => onPick(choiceId)}
                />
              </Column>
            ))}
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tie: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  choice: { maxWidth: '100%' },
  choices: { columnGap: spacing.sm },
});

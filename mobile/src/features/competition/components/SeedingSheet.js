import { distributeTeams, drawSeeds, moveSeed } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { NameText } from '../../../components/football/NameText.js';
import { IconButton } from '../../../components/IconButton.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatGroupName } from '../../../i18n/matchNames.js';
import { spacing } from '../../../theme/tokens.js';

/** `teams` are in seed order, and `onChange` receives the team ids in the new order. */
export function SeedingSheet({ teams, groupCount, onChange, onClose }) {
  const { t } = useTranslation();
  const teamIds = teams.map((team) => team.id);
  const groups = distributeTeams({ teamIds, groupCount });
  return (
    <Sheet
      title={t('competition.seeding.title')}
      subtitle={t(groupCount > 1 ? 'competition.seeding.groupsExplanation' : 'competition.seeding.explanation')}
      onClose={onClose}
      footer={
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            icon="dice-5-outline"
            label={t('competition.seeding.draw')}
            onPress={() => onChange(drawSeeds(teamIds, Math.random))}
            style={styles.flexible}
          />
          <Button label={t('competition.seeding.done')} onPress={onClose} style={styles.flexible} />
        </Row>
      }
    >
      <RowGroup>
        {teams.map((team, index) => (
          <Row key={team.id} gap="sm" style={styles.row}>
            <Text
              variant="numeral"
              size={16}
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.seed}
            >
              {index + 1}
            </Text>
            <Crest team={team} size={28} />
            <Column isFlexible>
              <NameText name={team.name} variant="bodyStrong" />
              {groupCount > 1 && (
                <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
                  {formatGroupName(groups.findIndex((groupTeamIds) => groupTeamIds.includes(team.id)))}
                </Text>
              )}
            </Column>
            <Row>
              <IconButton
                icon="arrow-up"
                label={t('competition.seeding.moveUp', { teamName: team.name })}
                disabled={index === 0}
                onPress={() => onChange(moveSeed(teamIds, index, index - 1))}
              />
              <IconButton
                icon="arrow-down"
                label={t('competition.seeding.moveDown', { teamName: team.name })}
                disabled={index === teams.length - 1}
                onPress={() => onChange(moveSeed(teamIds, index, index + 1))}
              />
            </Row>
          </Row>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.sm, padding: spacing.xs },
  seed: { minWidth: 22 },
  flexible: { flex: 1 },
});

import { findThirdPlaceMatch, getGroupIndex, listByeTeamIds } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { NameText } from '../../../components/football/NameText.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatGroupName, formatMatchName, formatRoundName, getMatchSides } from '../../../i18n/matchNames.js';
import { useStyles } from '../../../theme/ThemeContext.js';

function SideName({ team, name, hasSeeds, align }) {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <NameText name={name} weight={team ? 600 : 400} color={team ? 'text' : 'textSecondary'} align={align} />
      {hasSeeds && team && (
        <Text variant="caption" color="textSecondary" align={align} maxFontSizeMultiplier={1.4}>
          {t('competition.seeding.seed', { seed: team.seed })}
        </Text>
      )}
    </Column>
  );
}

function PreviewRow({ label, isInset, children }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="sm" accessible role="listitem" aria-label={label} style={[styles.row, isInset && styles.inset]}>
      {children}
    </Row>
  );
}

function FixtureRow({ homeTeam, awayTeam, homeName, awayName, hasSeeds }) {
  const { t } = useTranslation();
  return (
    <PreviewRow label={t('football.versus', { homeName, awayName })}>
      <SideName team={homeTeam} name={homeName} hasSeeds={hasSeeds} align="right" />
      <Crest team={homeTeam} />
      <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1.2}>
        {t('football.versusMark')}
      </Text>
      <Crest team={awayTeam} />
      <SideName team={awayTeam} name={awayName} hasSeeds={hasSeeds} />
    </PreviewRow>
  );
}

function ByeRow({ team, hasSeeds }) {
  const { t } = useTranslation();
  return (
    <PreviewRow label={t('competition.generation.byeLabel', { teamName: team.name })} isInset>
      <Crest team={team} />
      <SideName team={team} name={team.name} hasSeeds={hasSeeds} />
      <Badge tone="brand" icon="coffee-outline" label={t('football.bracket.bye')} />
    </PreviewRow>
  );
}

function Subheading({ title }) {
  const styles = useStyles(createStyles);
  return (
    <Text variant="captionStrong" color="textSecondary" style={styles.subheading}>
      {title}
    </Text>
  );
}

/** One round of the planned `fixtures`, with its byes. */
export function RoundPreview({ round, fixtures, teamsById, hasSeeds }) {
  const { t } = useTranslation();
  const roundName = formatRoundName(round, fixtures);
  const roundFixtures = fixtures.filter((fixture) => fixture.round === round);
  const hasThirdPlaceMatch = roundFixtures.includes(findThirdPlaceMatch(fixtures));
  const subheadings = roundFixtures.map((fixture) => {
    if (hasThirdPlaceMatch) return formatMatchName(fixture, fixtures);
    return getGroupIndex(fixture) === null ? undefined : formatGroupName(fixture.groupIndex);
  });
  return (
    <Section title={roundName} detail={t('competition.generation.matchCount', { count: roundFixtures.length })}>
      <RowGroup role="list" aria-label={roundName}>
        {roundFixtures.flatMap((fixture, index) => [
          subheadings[index] !== subheadings[index - 1] && (
            <Subheading key={subheadings[index]} title={subheadings[index]} />
          ),
          <FixtureRow
            key={fixture.id}
            {...getMatchSides(fixture, { matches: fixtures, teamsById })}
            hasSeeds={hasSeeds}
          />,
        ])}
        {listByeTeamIds({ matches: fixtures, round }).map((teamId) => (
          <ByeRow key={teamId} team={teamsById.get(teamId)} hasSeeds={hasSeeds} />
        ))}
      </RowGroup>
    </Section>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    row: { minHeight: 50, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    subheading: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, backgroundColor: colors.inset },
    inset: { backgroundColor: colors.inset },
  });

import { getCurrentRound, getGroupIndex, hasTeam, isKnockoutMatch, listByeTeamIds, listRounds } from '@cupside/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ByeRow } from '../../../components/football/ByeRow.js';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { RoundChips } from '../../../components/football/RoundChips.js';
import { PageList } from '../../../components/PageScroll.js';
import { Row } from '../../../components/Stack.js';
import { Switch } from '../../../components/Switch.js';
import { Text } from '../../../components/Text.js';
import { findRelativeDayName, formatDay } from '../../../i18n/formatDates.js';
import {
  formatGroupName,
  formatMatchName,
  formatRoundName,
  formatShortRoundName,
  getMatchSides,
} from '../../../i18n/matchNames.js';
import { spacing, TOUCH_TARGET } from '../../../theme/tokens.js';
import { groupMatchesByDay } from '../groupMatchesByDay.js';

const buildMatchItem = (match) => ({ key: match.id, match });

// Spanish and Italian weekdays are in lower case.
const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

function buildDayHeading(day) {
  const relativeName = findRelativeDayName(day);
  return relativeName ? { title: relativeName, detail: formatDay(day) } : { title: capitalizeText(formatDay(day)) };
}

// A list item holds a `heading`, a `match` or a `byeTeam`. The first item is always a heading.

function listRoundItems({ t, matches, teamsById, round }) {
  const roundMatches = matches.filter((match) => match.round === round);
  const groups = groupMatchesByDay(roundMatches);
  const undatedHeading =
    groups.length > 1
      ? { title: t('tournament.fixtures.noDate') }
      : {
          title: formatRoundName(round, matches),
          detail: t('competition.generation.matchCount', { count: roundMatches.length }),
        };
  return [
    ...groups.flatMap((group) => [
      { key: `day-${group.day}`, heading: group.day === null ? undatedHeading : buildDayHeading(group.day) },
      ...group.matches.map(buildMatchItem),
    ]),
    ...listByeTeamIds({ matches, round })
      .filter((teamId) => teamsById.has(teamId))
      .map((teamId) => ({ key: `bye-${teamId}`, byeTeam: teamsById.get(teamId) })),
  ];
}

function listTeamItems({ matches, team }) {
  return [
    { key: 'team', heading: { title: team.name } },
    ...matches.filter((match) => hasTeam(match, team.id)).map(buildMatchItem),
  ];
}

function getCardTitle({ match, matches, isTeamView }) {
  if (isTeamView || isKnockoutMatch(match)) return formatMatchName(match, matches);
  return getGroupIndex(match) === null ? undefined : formatGroupName(match.groupIndex);
}

function Heading({ title, detail }) {
  return (
    <Row align="baseline" isWrapped style={styles.heading}>
      <Text variant="heading" role="heading" maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.6}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

/** One round at a time, following the current round until the user picks one; or every match of the user's team. */
export function FixtureList({
  matches,
  teamsById,
  venuesById,
  myTeamId,
  initialRound = null,
  isStale,
  onMatchPress,
  onRefresh,
}) {
  const { t } = useTranslation();
  const [pickedRound, setPickedRound] = useState(initialRound);
  const [isMyTeamSelected, setIsMyTeamSelected] = useState(false);
  const rounds = listRounds(matches);
  const selectedRound = rounds.includes(pickedRound) ? pickedRound : getCurrentRound(matches);
  const myTeam = teamsById.get(myTeamId);
  const isTeamView = isMyTeamSelected && Boolean(myTeam);
  const [firstItem, ...items] = isTeamView
    ? listTeamItems({ matches, team: myTeam })
    : listRoundItems({ t, matches, teamsById, round: selectedRound });

  const selectRound = useCallback((round) => {
    setPickedRound(round);
    setIsMyTeamSelected(false);
  }, []);

  function renderItem({ item: { heading, byeTeam, match } }) {
    if (heading) return <Heading {...heading} />;
    if (byeTeam) return <ByeRow team={byeTeam} />;
    return (
      <MatchCard
        match={match}
        {...getMatchSides(match, { matches, teamsById })}
        title={getCardTitle({ match, matches, isTeamView })}
        venue={venuesById.get(match.venueId)}
        myTeamId={myTeamId}
        isStale={isStale}
        onPress={onMatchPress}
      />
    );
  }

  return (
    <>
      {rounds.length > 1 && (
        <RoundChips
          options={rounds.map((round) => ({
            round,
            label: formatRoundName(round, matches),
            shortLabel: formatShortRoundName(round, matches),
          }))}
          selectedRound={isTeamView ? null : selectedRound}
          onSelect={selectRound}
        />
      )}
      <PageList
        data={items}
        renderItem={renderItem}
        onRefresh={onRefresh}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <Row gap="md" justify="space-between" style={styles.firstHeading}>
            <Heading {...firstItem.heading} />
            {myTeam && (
              <Row>
                <Text variant="label" maxFontSizeMultiplier={1.4} aria-hidden>
                  {t('football.myTeam')}
                </Text>
                <Switch label={t('football.myTeam')} value={isTeamView} onChange={setIsMyTeamSelected} />
              </Row>
            )}
          </Row>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  listHeader: { marginBottom: -spacing.sm },
  firstHeading: { minHeight: TOUCH_TARGET },
  heading: { flexShrink: 1, columnGap: 6, paddingVertical: spacing.xs },
});

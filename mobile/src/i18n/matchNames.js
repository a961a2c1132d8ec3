import { findFeederMatch, findFinal, getGroupIndex, isKnockoutMatch, isThirdPlaceMatch } from '@cupside/domain';
import { i18n } from './i18n.js';

// `matches` is always every match of the tournament: a knockout round is named by its distance from the final.

const KNOCKOUT_ROUND_KEYS = ['final', 'semiFinal', 'quarterFinal', 'roundOf16', 'roundOf32'];

function findKnockoutRoundKey(round, matches) {
  const isKnockoutRound = matches.some((match) => match.round === round && isKnockoutMatch(match));
  return isKnockoutRound ? KNOCKOUT_ROUND_KEYS[findFinal(matches).round - round] : undefined;
}

/** "Round 6" or "Semi-finals". */
export function formatRoundName(round, matches) {
  const roundKey = findKnockoutRoundKey(round, matches);
  return roundKey ? i18n.t(`football.knockout.${roundKey}.round`) : i18n.t('football.round', { round });
}

/** "R6", or the full name of a knockout round. */
export function formatShortRoundName(round, matches) {
  return findKnockoutRoundKey(round, matches)
    ? formatRoundName(round, matches)
    : i18n.t('football.shortRound', { round });
}

const getGroupLetter = (groupIndex) => String.fromCharCode('A'.charCodeAt(0) + groupIndex);

/** "Group A". */
export const formatGroupName = (groupIndex) => i18n.t('football.group', { letter: getGroupLetter(groupIndex) });

/** "1st in Group A" or "4th in the league". */
export function formatQualifierName({ groupIndex, rank }) {
  const values = { count: rank, ordinal: true };
  if (groupIndex === null) return i18n.t('football.leagueRank', values);
  return i18n.t('football.groupRank', { ...values, letter: getGroupLetter(groupIndex) });
}

/** "Round 6", "Group A · Round 2", "Semi-final 2" or "Final". */
export function formatMatchName(match, matches) {
  if (getGroupIndex(match) !== null) {
    return i18n.t('football.groupRound', { letter: getGroupLetter(match.groupIndex), round: match.round });
  }
  const roundKey = findKnockoutRoundKey(match.round, matches);
  if (!roundKey) return i18n.t('football.round', { round: match.round });
  if (isThirdPlaceMatch(match, matches)) return i18n.t('football.thirdPlace');
  return i18n.t(`football.knockout.${roundKey}.match`, { position: match.position });
}

function formatUndecidedSide(match, side, matches) {
  if (match.vacantSides?.includes(side)) return i18n.t('football.noOpponent');
  const qualifier = match[`${side}Qualifier`];
  if (qualifier) return formatQualifierName(qualifier);
  const feeder = findFeederMatch(match, side, matches);
  if (!feeder) return i18n.t('football.undecided');
  const roundKey = findKnockoutRoundKey(feeder.round, matches);
  const entrantKey = feeder.nextMatchId === match.id ? 'winner' : 'loser';
  return i18n.t(`football.knockout.${roundKey}.${entrantKey}`, { position: feeder.position });
}

/**
 * `{ homeTeam, awayTeam, homeName, awayName }`: props of `MatchCard` and `Scoreboard`.
 * An undecided side has no team, and a name such as "Winner of semi-final 2".
 */
export function getMatchSides(match, { matches, teamsById }) {
  const homeTeam = teamsById.get(match.homeTeamId);
  const awayTeam = teamsById.get(match.awayTeamId);
  return {
    homeTeam,
    awayTeam,
    homeName: homeTeam?.name ?? formatUndecidedSide(match, 'home', matches),
    awayName: awayTeam?.name ?? formatUndecidedSide(match, 'away', matches),
  };
}

/** The name of a roster entry, which may be anonymized or missing. */
export function formatPlayerName(rosterEntry) {
  if (!rosterEntry) return i18n.t('football.unknownPlayer');
  return rosterEntry.isDeleted ? i18n.t('football.deletedPlayer') : rosterEntry.name;
}

export const hasShootout = (match) => match.status === 'finished' && Number.isInteger(match.homeShootoutScore);

/** "2–1", or "2–2 (4–3 pens)". */
export function formatScore(match) {
  const { homeScore, awayScore, homeShootoutScore, awayShootoutScore } = match;
  const key = hasShootout(match) ? 'football.scoreWithShootout' : 'football.score';
  return i18n.t(key, { homeScore, awayScore, homeShootoutScore, awayShootoutScore });
}

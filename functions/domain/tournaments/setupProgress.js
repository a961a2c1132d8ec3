import { hasStarted } from '../match/matchStatus.js';

const MIN_TEAM_COUNT = 2;

/** The number of matches that `teamCount` teams play in `format`. */
export function countFormatMatches({ format, teamCount }) {
  return format === 'league' ? (teamCount * (teamCount - 1)) / 2 : teamCount - 1;
}

export const canGenerateFirstFixtures = ({ teams, matches }) => matches.length === 0 && teams.length >= MIN_TEAM_COUNT;

/** A postponed match is not a gap in the setup: it had a time, and lost it. */
const needsKickoff = (match) => match.status === 'scheduled' && match.kickoff === null;

/**
 * The setup checklist as `steps`, each `{ name, progress }` with `progress` from 0 to 1.
 * `currentStepName` is the next step to take, or `null` when none is left.
 */
export function getSetupProgress({ tournament, venues, teams, matches }) {
  const hasFixtures = matches.length > 0;
  const unscheduledMatches = matches.filter(needsKickoff);
  const steps = [
    { name: 'details', progress: 1 },
    { name: 'venues', progress: venues.length > 0 ? 1 : 0 },
    { name: 'teams', progress: hasFixtures ? 1 : teams.length / tournament.maxTeams },
    { name: 'fixtures', progress: hasFixtures ? 1 : 0 },
    { name: 'schedule', progress: hasFixtures ? 1 - unscheduledMatches.length / matches.length : 0 },
  ];
  // Venues are optional, so they stop being the next step once the organizer has moved on to teams.
  const currentStep = steps.find(({ name, progress }) => progress < 1 && !(name === 'venues' && teams.length > 0));
  return {
    steps,
    currentStepName: matches.some(hasStarted) ? null : (currentStep?.name ?? null),
    canGenerateFixtures: canGenerateFirstFixtures({ teams, matches }),
    unscheduledMatches,
  };
}

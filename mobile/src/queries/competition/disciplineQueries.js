import { computeBans, getBanRules, hasBans, splitMatchRecords } from '@cupside/domain';
import { useMemo } from 'react';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useMatchRecordsQuery } from '../tournament/matchQueries.js';
import { useIsOrganizer } from '../tournament/membershipQueries.js';

/** The rows of `computeBans`: computed on an organizer's phone, and stored for followers. Empty while they load. */
export function useBans(tournament) {
  const rules = getBanRules(tournament);
  const isOrganizer = useIsOrganizer(tournament.id);
  const records = useMatchRecordsQuery(tournament.id, { enabled: isOrganizer }).data;
  const storedBans = useLiveQuery(
    { path: getTournamentPath(tournament.id, 'stats', 'bans') },
    { enabled: !isOrganizer && hasBans(rules) },
  ).data;
  return useMemo(() => {
    if (!hasBans(rules)) return [];
    if (!isOrganizer) return storedBans?.rows ?? [];
    return records ? computeBans({ ...splitMatchRecords(records), rules }) : [];
  }, [isOrganizer, records, rules, storedBans]);
}

/** An organizer's queued discipline edits. */
export function useDisciplineEdits(tournamentId) {
  const { enqueueCommand } = useQueuedEdits();
  return {
    setBanRules: (banRules) =>
      enqueueCommand({
        commandName: 'setBanRules',
        params: { tournamentId, banRules },
        label: { key: 'competition.queueLabels.setBanRules' },
        optimisticDocuments: [{ path: getTournamentPath(tournamentId), fields: { banRules } }],
      }),
    setPointsAdjustment: (team, pointsAdjustment) =>
      enqueueCommand({
        commandName: 'setPointsAdjustment',
        params: { tournamentId, teamId: team.id, pointsAdjustment },
        label: { key: 'competition.queueLabels.setPointsAdjustment', values: { name: team.name } },
        optimisticDocuments: [
          { path: getTournamentPath(tournamentId, 'teams', team.id), fields: { pointsAdjustment } },
        ],
      }),
  };
}

import { NOTIFICATION_CATEGORIES } from '@cupside/domain';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useSession } from '../session/SessionContext.js';

const DEFAULT_PREFERENCES = { reminders: false, goals: false, results: false, onlyMyTeam: false, followedTeamId: null };

/** The user's notification preferences for one tournament. `isLoaded` is false until a change can be shown. */
export function usePreferences(tournamentId) {
  const { userId } = useSession();
  const { enqueueWrite } = useQueuedEdits();
  const path = getTournamentPath(tournamentId, 'preferences', userId);
  const { data } = useLiveQuery({ path });
  const { reminders, goals, results, onlyMyTeam, followedTeamId } = { ...DEFAULT_PREFERENCES, ...data };
  const preferences = { reminders, goals, results, onlyMyTeam, followedTeamId };

  const savePreferences = (changes) =>
    enqueueWrite({
      path,
      fields: { userId, tournamentId, ...preferences, ...changes },
      label: { key: 'notification.queueLabels.preferences' },
    });

  return {
    preferences,
    isLoaded: data !== undefined,
    isAnyOn: NOTIFICATION_CATEGORIES.some((category) => preferences[category]),
    savePreferences,
    setAllCategories: (isOn) => savePreferences({ reminders: isOn, goals: isOn, results: isOn }),
    /** Also limits notifications to `teamId`; `null` undoes both. */
    setFollowedTeam: (teamId) => savePreferences({ followedTeamId: teamId, onlyMyTeam: teamId !== null }),
  };
}

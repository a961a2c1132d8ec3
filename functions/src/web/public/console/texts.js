export const DELETED_USER = 'Deleted account';

export const QUEUE_TEXTS = {
  reported: { title: 'Reports', emptyTitle: 'No open reports', emptyMessage: 'New ones appear here, oldest first.' },
  held: {
    title: 'Held media',
    emptyTitle: 'Nothing is waiting',
    emptyMessage: 'Photos and videos that the automatic check couldn’t decide appear here.',
  },
  handled: {
    title: 'Handled',
    emptyTitle: 'Nothing handled yet',
    emptyMessage: 'The latest decisions appear here, in case one needs a further step.',
  },
  restricted: {
    title: 'Suspended and hidden',
    emptyTitle: 'Nobody is suspended',
    emptyMessage: 'Suspended users and hidden tournaments appear here, where you can restore them.',
  },
  auditEntries: { title: 'Audit log', emptyTitle: 'No actions yet', emptyMessage: 'Every decision is recorded here.' },
};

export const TARGET_LABELS = { photo: 'Photo', video: 'Video', profile: 'Profile', tournament: 'Tournament' };

export const REPORT_STATE_LABELS = { actioned: 'Actioned', dismissed: 'Dismissed' };

export const REASON_LABELS = {
  fake: 'Not a real tournament',
  harassment: 'Bullying or harassment',
  hate: 'Hate or offensive language',
  impersonation: 'Pretending to be someone',
  other: 'Something else',
  privacy: 'Shared without permission',
  sexual: 'Nudity or sexual content',
  spam: 'Spam or a scam',
  violence: 'Violence or threats',
};

/** An action with a `warning` is destructive, and asks for confirmation. */
export const ACTION_TEXTS = {
  dismissReports: { label: 'Dismiss', outcome: 'Reports dismissed' },
  approveMedia: { label: 'Approve', outcome: 'Media approved' },
  removeMedia: {
    label: 'Remove media',
    outcome: 'Media removed',
    warning: 'The file is deleted for good, and its author sees “Rejected”.',
  },
  resetName: {
    label: 'Reset name',
    outcome: 'Name reset',
    warning: 'The name becomes “Player” and a short code in every tournament, until they choose a new one.',
  },
  resetPhoto: { label: 'Reset photo', outcome: 'Photo reset', warning: 'The profile photo is deleted for good.' },
  resetTournamentName: {
    label: 'Reset name',
    outcome: 'Tournament name reset',
    warning: 'The name becomes “Tournament” and a short code, until an organizer chooses a new one.',
  },
  hideTournament: {
    label: 'Hide tournament',
    outcome: 'Tournament hidden',
    warning: 'It leaves Discover and takes no requests. Members keep their access. You can undo this.',
  },
  unhideTournament: { label: 'Show tournament', outcome: 'Tournament shown again' },
  suspendUser: {
    label: 'Suspend user',
    outcome: 'User suspended',
    warning: 'They lose access to Cupside at once, and their profile and stories are hidden. You can undo this.',
  },
  unsuspendUser: { label: 'Lift suspension', outcome: 'Suspension lifted' },
  grantModeratorRole: { outcome: 'Moderator role granted' },
  revokeModeratorRole: { outcome: 'Moderator role revoked' },
};

const dateTimeFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const formatInstant = (instant) => dateTimeFormat.format(instant);

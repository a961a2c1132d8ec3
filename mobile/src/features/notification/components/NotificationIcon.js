import { IconTile } from '../../../components/IconTile.js';

const TILES_BY_TYPE = {
  goal: { icon: 'soccer', tone: 'success' },
  result: { icon: 'whistle', tone: 'brand' },
  withdrawal: { icon: 'flag-outline', tone: 'warning' },
  reminder: { icon: 'alarm', tone: 'info' },
  rescheduled: { icon: 'calendar-clock', tone: 'info' },
  matchesRescheduled: { icon: 'calendar-clock', tone: 'info' },
  delayed: { icon: 'clock-alert-outline', tone: 'warning' },
  postponed: { icon: 'calendar-remove-outline', tone: 'warning' },
  matchesPostponed: { icon: 'calendar-remove-outline', tone: 'warning' },
  accessRequested: { icon: 'account-clock-outline' },
  accessApproved: { icon: 'lock-open-check-outline', tone: 'success' },
  accessDenied: { icon: 'lock-outline', tone: 'neutral' },
  captaincyClaimed: { icon: 'shield-account-outline' },
  captaincyConfirmed: { icon: 'shield-star-outline' },
  announcement: { icon: 'bullhorn-outline' },
};

export function NotificationIcon({ type }) {
  return <IconTile icon="bell-outline" {...TILES_BY_TYPE[type]} />;
}

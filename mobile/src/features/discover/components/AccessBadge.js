import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';

const BADGE_PROPS = {
  none: { icon: 'lock', tone: 'neutral' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  denied: { icon: 'close', tone: 'error' },
  removed: { icon: 'account-off-outline', tone: 'error' },
  approved: { icon: 'check', tone: 'success' },
  organizer: { icon: 'whistle', tone: 'strong' },
};

export function AccessBadge({ accessState, ...props }) {
  const { t } = useTranslation();
  return <Badge label={t(`discover.access.${accessState}`)} {...BADGE_PROPS[accessState]} {...props} />;
}

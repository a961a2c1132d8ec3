import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge.js';
import { PulsingDot } from './PulsingDot.js';

export function LiveBadge({ minute, label }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone="live"
      leading={<PulsingDot />}
      label={label ?? (minute ? t('football.liveMinute', { minute }) : t('football.live'))}
    />
  );
}

import { Badge } from '../../../components/Badge.js';
import { ThemeScope } from '../../../theme/ThemeContext.js';
import { formatVideoDuration } from '../storyTexts.js';

export function DurationBadge({ durationMs, style }) {
  return (
    <ThemeScope scheme="light">
      <Badge tone="strong" icon="play" label={formatVideoDuration(durationMs)} style={style} />
    </ThemeScope>
  );
}

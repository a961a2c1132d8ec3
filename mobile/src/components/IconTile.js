import { TONES } from '../theme/colors.js';
import { useTheme } from '../theme/ThemeContext.js';
import { Icon } from './Icon.js';
import { Column } from './Stack.js';

export function IconTile({ icon, tone = 'accent', size = 40, isRound }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAccent = tone === 'accent';
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: colors[isAccent ? 'accentTintMedium' : background],
    borderWidth: isAccent ? 1 : 0,
    borderColor: colors.accentTintStrong,
  };
  return (
    <Column align="center" justify="center" style={tileStyle}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </Column>
  );
}

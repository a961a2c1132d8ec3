import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext.js';
import { Icon } from '../Icon.js';
import { Column } from '../Stack.js';

const CARD_COLORS = { yellow: 'accent', red: 'live' };

/** Decorative. `type` is `goal`, `yellow`, `red` or `incident`. */
export function EventIcon({ type, isOwnGoal, size = 20 }) {
  const { colors } = useTheme();
  if (type === 'goal') return <Icon name="soccer" size={size} color={isOwnGoal ? 'error' : 'text'} />;
  if (type === 'incident') return <Icon name="alert-outline" size={size} color="warning" />;
  const cardStyle = {
    width: size * 0.62,
    height: size * 0.86,
    borderRadius: size * 0.12,
    backgroundColor: colors[CARD_COLORS[type]],
    transform: [{ rotate: '8deg' }],
  };
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }} aria-hidden>
      <View style={cardStyle} />
    </Column>
  );
}

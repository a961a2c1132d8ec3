import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext.js';
import { Icon } from '../Icon.js';

const ICON_NAMES = { appearanceCount: 'tshirt-crew', goalCount: 'soccer' };
const CARD_COLORS = { yellowCardCount: 'accent', redCardCount: 'live' };

/** `statName` is one of `PLAYER_STAT_NAMES`. */
export function PlayerStatIcon({ statName, size = 16 }) {
  const { colors } = useTheme();
  if (ICON_NAMES[statName]) return <Icon name={ICON_NAMES[statName]} size={size} color="textSecondary" />;
  const cardStyle = {
    width: size * 0.65,
    height: size * 0.88,
    borderRadius: 2,
    backgroundColor: colors[CARD_COLORS[statName]],
    transform: [{ rotate: '8deg' }],
  };
  return <View style={cardStyle} aria-hidden />;
}

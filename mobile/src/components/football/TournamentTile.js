import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getKit } from '../../theme/identityColors.js';
import { getInitials } from '../getInitials.js';
import { Column } from '../Stack.js';
import { Text } from '../Text.js';

export function TournamentTile({ tournament, size = 48 }) {
  const { primary, secondary } = getKit(tournament.id);
  const tileStyle = { width: size, height: size, borderRadius: size / 4, backgroundColor: primary, overflow: 'hidden' };
  return (
    <Column align="center" justify="center" style={tileStyle} aria-hidden>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 48 48">
          <Path d="M34 48L48 26V48Z" fill={secondary} />
          <Path d="M25 48l8-12h3l-8 12Z" fill={secondary} opacity={0.6} />
        </Svg>
      </View>
      <Text variant="heading" weight={800} size={Math.round(size * 0.36)} color="white" allowFontScaling={false}>
        {getInitials(tournament.name)}
      </Text>
    </Column>
  );
}

import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { getKit } from '../../theme/identityColors.js';
import { useTheme } from '../../theme/ThemeContext.js';
import { getInitials } from '../getInitials.js';
import { Text } from '../Text.js';
import { estimateWordWidth } from './estimateWordWidth.js';

const SHIELD_PATH = 'M4 1H36Q39 1 39 4V24C39 35 30 41.5 20 45C10 41.5 1 35 1 24V4Q1 1 4 1Z';
const MAX_INITIALS_WIDTH_RATIO = 0.7;
const PATTERN_PATHS = [
  'M20 20H40V46H20Z',
  'M6.4 20h5.4v26H6.4ZM17.3 20h5.4v26h-5.4ZM28.2 20h5.4v26h-5.4Z',
  'M0 25h40v4.5H0ZM0 34h40v4.5H0Z',
  'M27 20H40L12 46H-1Z',
  'M0 20L20 31L40 20V27.5L20 38.5L0 27.5Z',
  'M0 20H40V46H0Z',
];

function Shield({ teamId }) {
  const { colors } = useTheme();
  const clipId = `crest${useId().replace(/\W/g, '')}`;
  const { primary, secondary, patternIndex } = getKit(teamId);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={SHIELD_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={SHIELD_PATH} fill={primary} />
        <Path d={PATTERN_PATHS[patternIndex]} fill={secondary} />
        <Path d={SHIELD_PATH} fill="none" stroke={primary} strokeWidth={5} />
      </G>
      <Path d={SHIELD_PATH} fill="none" stroke={colors.crestKeyline} strokeWidth={1} />
    </>
  );
}

/** A team's generated shield, `size` wide. Without a `team` it is the dashed shield of an undecided one. */
export const Crest = memo(function Crest({ team, size = 26 }) {
  const { colors } = useTheme();
  const height = size * 1.15;
  const initials = team && size >= 26 ? getInitials(team.name, size >= 44 ? 3 : 2) : '';
  const fontSize = size * Math.min(size >= 44 ? 0.32 : 0.44, MAX_INITIALS_WIDTH_RATIO / estimateWordWidth(initials));
  return (
    <View style={{ width: size, height }} aria-hidden>
      <Svg width={size} height={height} viewBox="0 0 40 46">
        {team ? (
          <Shield teamId={team.id} />
        ) : (
          <Path d={SHIELD_PATH} fill="none" stroke={colors.textTertiary} strokeWidth={1.5} strokeDasharray="3 3" />
        )}
      </Svg>
      {Boolean(initials) && (
        <View style={[styles.band, { height: size * 0.54 }]}>
          <Text
            variant="caption"
            weight={800}
            size={fontSize}
            color="white"
            allowFontScaling={false}
            style={{ lineHeight: fontSize, backgroundColor: getKit(team.id).primary }}
          >
            {initials}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});

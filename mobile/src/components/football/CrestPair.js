import { StyleSheet, View } from 'react-native';
import { Crest } from './Crest.js';

const CREST_SIZE = 26;

/** The two crests of a match, overlapping, as the `leading` element of a row. The sides come from `getMatchSides`. */
export function CrestPair({ homeTeam, awayTeam }) {
  return (
    <View style={styles.pair}>
      <Crest team={homeTeam} size={CREST_SIZE} />
      <View style={styles.awayCrest}>
        <Crest team={awayTeam} size={CREST_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { width: 46, height: 42 },
  awayCrest: { position: 'absolute', right: 0, bottom: 0 },
});

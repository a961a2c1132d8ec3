import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStyles } from '../theme/ThemeContext.js';
import { NARROW_WIDTH } from '../theme/tokens.js';
import { Card } from './Card.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** A row of up to four figures. `tiles` is `[{ label, value }]`. */
export function SummaryTiles({ tiles, style }) {
  const styles = useStyles(createStyles);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <Card style={style}>
      <Row align="stretch" style={styles.row}>
        {tiles.map(({ label, value }, index) => (
          <Column
            key={label}
            isFlexible
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.tile, index > 0 && styles.divided]}
          >
            <Text variant="numeral" size={24} align="center">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={isNarrow ? 1 : 1.3}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    row: { paddingVertical: spacing.md },
    tile: { paddingHorizontal: 2 },
    divided: { borderLeftWidth: 1, borderColor: colors.outline },
  });

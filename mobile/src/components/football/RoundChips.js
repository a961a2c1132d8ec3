import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { Chip } from '../Chip.js';

const RoundChip = memo(function RoundChip({ round, label, shortLabel, isSelected, onSelect, setChipWidths }) {
  function saveWidth({ nativeEvent: { layout } }) {
    setChipWidths((widths) => ({ ...widths, [round]: layout.width }));
  }

  return (
    <Chip
      label={isSelected ? label : shortLabel}
      aria-label={label}
      isSelected={isSelected}
      onLayout={saveWidth}
      onPress={() => onSelect(round)}
    />
  );
});

/** A strip of chips that keeps the selected one centred. `options` is `[{ round, label, shortLabel? }]`. */
export function RoundChips({ options, selectedRound, onSelect }) {
  const scrollRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  const [chipWidths, setChipWidths] = useState({});

  const selectedIndex = options.findIndex(({ round }) => round === selectedRound);
  const selectedCenter = options
    .slice(0, selectedIndex)
    .reduce((x, { round }) => x + chipWidths[round] + spacing.sm, spacing.lg + chipWidths[selectedRound] / 2);

  useEffect(() => {
    if (Number.isNaN(selectedCenter)) return;
    scrollRef.current.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2), animated: false });
  }, [selectedCenter, windowWidth, contentWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setContentWidth}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map(({ round, label, shortLabel = label }) => (
        <RoundChip
          key={round}
          round={round}
          label={label}
          shortLabel={shortLabel}
          isSelected={round === selectedRound}
          onSelect={onSelect}
          setChipWidths={setChipWidths}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 6 },
});

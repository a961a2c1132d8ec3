import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext.js';
import { Column } from '../Stack.js';
import { Text } from '../Text.js';

const OUTCOME_COLORS = { win: 'win', draw: 'draw', loss: 'live' };

/** `result` is an item of `listTeamResults`. */
export function FormPill({ result: { outcome, goalsFor, goalsAgainst }, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="img"
      aria-label={t(`football.form.spoken.${outcome}`, { goalsFor, goalsAgainst })}
      style={[styles.pill, { backgroundColor: colors[OUTCOME_COLORS[outcome]] }, style]}
    >
      <Text
        variant="captionStrong"
        size={13}
        color="white"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`football.form.short.${outcome}`, { goalsFor, goalsAgainst })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: { minWidth: 54, minHeight: 24, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 7 },
});

import { MAX_MEMBER_SEARCH_LENGTH } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Stack.js';
import { useStyles, useTheme } from '../../../theme/ThemeContext.js';
import { fontFamilies, textVariants, TOUCH_TARGET } from '../../../theme/tokens.js';

export function MemberSearchField({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  return (
    <Row gap="sm" style={styles.frame}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={t('member.search.label')}
        placeholder={t('member.search.label')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentOutline}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        maxLength={MAX_MEMBER_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" variant="plain" label={t('member.search.clear')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    frame: {
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.fieldOutline,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      padding: 0,
      color: colors.text,
      fontFamily: fontFamilies[500],
      fontSize: textVariants.body.size,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  });

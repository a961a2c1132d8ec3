import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../../components/IconTile.js';
import { Section } from '../../../../components/Section.js';
import { Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useStyles } from '../../../../theme/ThemeContext.js';

/** `tiles` come from `useManageTiles`. */
export function ManageTiles({ tiles }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Section title={t('organizer.tiles.title')}>
      <Row gap="sm" align="stretch" isWrapped>
        {tiles.map(({ key, icon, title, count, caption, onPress }) => (
          <Touchable
            key={key}
            aria-label={[title, count, caption].filter((part) => part !== null).join(', ')}
            onPress={onPress}
            style={styles.tile}
          >
            <Row justify="space-between" style={styles.top}>
              <IconTile icon={icon} size={36} />
              <Text variant="numeral" size={24}>
                {count}
              </Text>
            </Row>
            <Text variant="bodyStrong" weight={700}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {caption}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      minWidth: 0,
      padding: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    top: { marginBottom: spacing.sm },
  });

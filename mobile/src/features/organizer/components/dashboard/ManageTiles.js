import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../../components/Icon.js';
import { IconTile } from '../../../../components/IconTile.js';
import { Section } from '../../../../components/Section.js';
import { Row } from '../../../../components/Stack.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useStyles } from '../../../../theme/ThemeContext.js';

/** Fits the longest title. With large text, each tile takes a row. */
const MIN_TILE_WIDTH = 138;

/** `tiles` come from `useManageTiles`. */
export function ManageTiles({ tiles }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <Section title={t('organizer.tiles.title')}>
      <Row gap="sm" align="stretch" isWrapped>
        {tiles.map(({ key, icon, title, count, caption, onPress }) => (
          <Touchable
            key={key}
            aria-label={[title, count, caption].filter((part) => part !== null).join(', ')}
            onPress={onPress}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <Row justify="space-between" style={styles.top}>
              <IconTile icon={icon} size={36} />
              {count ? (
                <Text variant="numeral" size={24}>
                  {count}
                </Text>
              ) : (
                <Icon name="chevron-right" color="textTertiary" />
              )}
            </Row>
            <Text variant="bodyStrong" size={15} weight={700}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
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
      flexShrink: 1,
      minWidth: '40%',
      padding: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    top: { marginBottom: spacing.sm },
  });

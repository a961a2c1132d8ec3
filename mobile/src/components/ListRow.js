import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsTextLarge } from './useIsTextLarge.js';

/**
 * Leads with `icon`, which gives way to large text, or with `leading`. A pressable row without `trailing` ends in a
 * chevron. `captionProps` go to the caption's `Text`.
 */
export function ListRow({ icon, tone, leading, title, caption, captionProps, trailing, onPress, style, ...props }) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon ? !isTextLarge && <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="detail" color="textSecondary" {...captionProps}>
            {caption}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-right" color="textTertiary" /> : trailing}
    </>
  );
  const Container = onPress ? Touchable : Row;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});

import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/ThemeContext.js';
import { Column } from './Stack.js';

/** `variant` is `outlined`, `inset` or `accent`. The layout props are those of `Column`. */
export function Card({ variant = 'outlined', style, ...props }) {
  const styles = useStyles(createStyles);
  return <Column style={[styles.card, styles[variant], style]} {...props} />;
}

export function Separator() {
  return <View style={useStyles(createStyles).separator} />;
}

/** A card with a separator between its rows. */
export function RowGroup({ children, ...props }) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    card: { borderRadius: radii.md, overflow: 'hidden' },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
    inset: { backgroundColor: colors.inset },
    accent: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentTintStrong },
    separator: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.separator },
  });

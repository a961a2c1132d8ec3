import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens.js';
import { Banner } from './Banner.js';
import { Footer } from './Footer.js';
import { useBottomInset } from './useBottomInset.js';

/** Scrolls the focused field clear of the keyboard, and keeps `footer` above it. A failed save shows over the footer. */
export function FormLayout({ footer, errorMessage, children }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>
          {Boolean(errorMessage) && <Banner tone="error" icon="alert-circle-outline" title={errorMessage} />}
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg } });

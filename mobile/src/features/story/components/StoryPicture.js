import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

const MIN_PORTRAIT_RATIO = 1.6;

/**
 * A tall picture fills its parent. Any other is shown whole, over a blurred copy of itself.
 * `children(contentFit)` renders a video over it in the same frame.
 */
export function StoryPicture({ uri, label = '', onLoad, onError, children }) {
  const [isPortrait, setIsPortrait] = useState(true);
  const contentFit = isPortrait ? 'cover' : 'contain';

  function handleLoad({ source }) {
    setIsPortrait(source.height / source.width >= MIN_PORTRAIT_RATIO);
    onLoad?.();
  }

  return (
    <>
      {!isPortrait && <Image source={uri} accessibilityLabel="" blurRadius={40} style={styles.backdrop} />}
      <Image
        source={uri}
        accessible={Boolean(label)}
        accessibilityLabel={label}
        contentFit={contentFit}
        onLoad={handleLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {children?.(contentFit)}
    </>
  );
}

const styles = StyleSheet.create({ backdrop: { ...StyleSheet.absoluteFill, opacity: 0.5 } });

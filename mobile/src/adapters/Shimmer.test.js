import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Shimmer } from './Shimmer.js';

function renderShimmer({ isAnimated }) {
  render(
    <Shimmer width={120} height={14} borderRadius={6} color="#111111" highlightColor="#222222" {...{ isAnimated }} />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 120, height: 14 } } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the moving highlight fills the block', () => {
  renderShimmer({ isAnimated: true });

  const highlight = screen.UNSAFE_getByType(LinearGradient).parent;
  expect(StyleSheet.flatten(highlight.props.style)).toMatchObject(StyleSheet.absoluteFill);
});

test('a block without animation has no highlight', () => {
  renderShimmer({ isAnimated: false });

  expect(screen.UNSAFE_queryByType(LinearGradient)).toBeNull();
});

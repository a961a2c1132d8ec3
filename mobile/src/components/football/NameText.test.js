import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeScope } from '../../theme/ThemeContext.js';
import { NameText } from './NameText.js';

const NAME = 'Wolverhampton Road';

test.each([
  ['a name whose words fit wraps on two lines', 400, 2],
  ['a name with a word wider than the line stays on one line', 80, 1],
])('%s', (_title, width, expectedLineCount) => {
  render(
    <ThemeScope scheme="light">
      <NameText name={NAME} />
    </ThemeScope>,
  );

  fireEvent(screen.getByText(NAME), 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.getByText(NAME)).toHaveProp('numberOfLines', expectedLineCount);
});

test('a narrower layout of the wrapped name does not truncate it', () => {
  render(
    <ThemeScope scheme="light">
      <NameText name={NAME} />
    </ThemeScope>,
  );

  for (const width of [400, 80]) fireEvent(screen.getByText(NAME), 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.getByText(NAME)).toHaveProp('numberOfLines', 2);
});

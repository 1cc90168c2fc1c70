import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { preventNumberWrapping } from '../number-wrapping';

test('each incident number gets its own element, and the text is unchanged', () => {
  const text = 'Clear 2027-0001 and 2027-10000?';

  render(<Text>{preventNumberWrapping(text)}</Text>);

  expect(screen.getByText(text)).toBeVisible();
  expect(screen.getAllByText(/^2027-\d+$/)).toHaveLength(2);
});

import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { TabBar } from '@/components/ui/tab-bar';

test('a tab receives the first press while the keyboard is open', () => {
  const options = [{ value: 'hours', label: 'Hours' }];

  render(<TabBar options={options} value="hours" onChange={jest.fn()} />);

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});

import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FormLayout } from '@/components/forms/form-layout';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

test.each([
  [568, true],
  [390, false],
])('in a window %d pt high, the footer follows the keyboard: %s', (height, expected) => {
  Dimensions.set({ window: { width: 400, height, scale: 2, fontScale: 1 } });

  render(
    <SafeAreaInsetsContext value={INSETS}>
      <FormLayout footer={null} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.UNSAFE_queryAllByProps({ enabled: expected })).not.toHaveLength(0);
});

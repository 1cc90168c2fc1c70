import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomTabBar } from '@/components/shell/bottom-tab-bar';
import { ToastHost } from '@/components/shell/toast-host';
import { showToast } from '@/stores/toasts';

const WINDOW = { width: 740, height: 360, scale: 2, fontScale: 1 };
const INSETS = { top: 24, right: 48, bottom: 0, left: 32 };
const SIDE_PADDING = { paddingLeft: INSETS.left, paddingRight: INSETS.right };
const TOAST_HEIGHT = 48;
const mockKeyboardState = { height: 200 };

jest.mock('react-native-keyboard-controller', () => ({
  useKeyboardState: (selector) => selector(mockKeyboardState),
}));

function renderToast() {
  Dimensions.set({ window: WINDOW });
  showToast('Changes saved');
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
}

test('the tab bar is inside the side insets', () => {
  render(<BottomTabBar state={{ routes: [] }} insets={INSETS} />);

  expect(screen.root).toHaveStyle(SIDE_PADDING);
});

test('a toast is inside the side insets', () => {
  renderToast();

  expect(screen.root).toHaveStyle(SIDE_PADDING);
});

test('a toast is between the keyboard and the status bar', () => {
  renderToast();

  const { bottom } = screen.root.props.style;
  expect(bottom).toBeGreaterThan(mockKeyboardState.height);
  expect(bottom + TOAST_HEIGHT).toBeLessThan(WINDOW.height - INSETS.top);
});

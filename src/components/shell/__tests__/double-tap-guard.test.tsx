import { act, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { registerOpenSheet } from '@/stores/sheets';

import { DoubleTapGuard } from '../double-tap-guard';

test('presses are intercepted for the double tap timeout after a sheet replaces another', async () => {
  const unregisterMenu = registerOpenSheet();
  await render(<DoubleTapGuard />);

  await act(() => {
    unregisterMenu();
    registerOpenSheet();
  });
  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});

test('the guard has a gesture handler, so that Android does not pass a tap to the backdrop', async () => {
  await render(<DoubleTapGuard />);

  await act(() => void registerOpenSheet());

  expect(getByGestureTestId('double-tap-guard')).toBeDefined();
});

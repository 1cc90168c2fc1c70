import { act, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { registerOpenSheet } from '@/stores/sheets';

import { SheetHost } from '../sheet-host';

test('presses are intercepted for the double tap timeout after a sheet replaces another', async () => {
  const unregisterMenu = registerOpenSheet();
  await render(<SheetHost>{null}</SheetHost>);

  await act(() => {
    unregisterMenu();
    registerOpenSheet();
  });
  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});

test('the guard has a gesture handler, so that Android does not pass a tap to the backdrop', async () => {
  await render(<SheetHost>{null}</SheetHost>);

  await act(() => void registerOpenSheet());

  expect(getByGestureTestId('double-tap-guard')).toBeDefined();
});

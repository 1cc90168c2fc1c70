import { createAdminContext, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { BottomTabBar } from '@/components/shell/bottom-tab-bar';

const mockInsets = { top: 0, right: 59, bottom: 21, left: 59 };

jest.mock('react-native-safe-area-context', () => {
  const mock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  return {
    ...mock,
    SafeAreaProvider: (props) => (
      <mock.SafeAreaProvider {...props} initialMetrics={{ insets: mockInsets }} />
    ),
  };
});

test('the screens beside the sidebar have no left inset', async () => {
  Dimensions.set({ window: { width: 852, height: 393, scale: 3, fontScale: 1 } });

  await renderApp((await createAdminContext()).phone);

  expect(screen.UNSAFE_getByType(BottomTabBar).props.insets).toEqual({ ...mockInsets, left: 0 });
});

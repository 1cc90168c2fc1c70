import { render, screen, within } from '@testing-library/react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import { Dimensions, ScrollView } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaView } from 'react-native-safe-area-context';

import { Fab } from '@/components/common/fab';
import { ListRow } from '@/components/common/list-row';
import { ScreenFooter } from '@/components/common/screen';
import { UnavailableScreen } from '@/components/common/unavailable-screen';
import { PickerButton } from '@/components/forms/picker-button';
import { CrashScreen } from '@/components/shell/crash-screen';
import { BarChart } from '@/components/statistics/bar-chart';
import { SheetScrollContent } from '@/components/ui/sheet-scroll-content';
import { Text } from '@/components/ui/text';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** The content width of a card in a 320 pt window, less the gaps of a bar's row. */
const BAR_ROW_WIDTH = 238;
const MIN_BAR_WIDTH = 48;

beforeEach(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

test.each([
  ['crash', <CrashScreen key="crash" cause="storage" onRetry={jest.fn()} />],
  ['unavailable', <UnavailableScreen key="unavailable" title="Invite" reason="notFound" />],
])("the %s screen's button is in a scroll view", (_name, element) => {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);

  expect(within(screen.UNSAFE_getByType(ScrollView)).getByRole('button')).toBeVisible();
});

test("the crash screen's button is inside the safe area", () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <CrashScreen cause="storage" onRetry={jest.fn()} />
    </SafeAreaInsetsContext>,
  );

  expect(within(screen.UNSAFE_getByType(SafeAreaView)).getByRole('button')).toBeVisible();
});

test("a tall sheet's scrolling content ends above the bottom inset", () => {
  render(
    <SafeAreaInsetsContext value={{ ...INSETS, bottom: 48 }}>
      <SheetScrollContent>{null}</SheetScrollContent>
    </SafeAreaInsetsContext>,
  );

  expect(screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle.paddingBottom).toBe(48);
});

test("a bar's label and value leave width for the bar", () => {
  render(<BarChart bars={[{ label: 'Fire', value: 120 }]} />);

  const { width } = screen.getByText('Fire').props.style;
  const { minWidth } = screen.getByText('120').props.style;
  expect(BAR_ROW_WIDTH - width - minWidth).toBeGreaterThan(MIN_BAR_WIDTH);
});

test('a footer limits the font scale of its text', () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ScreenFooter>
        <Text>Not saved</Text>
      </ScreenFooter>
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByText('Not saved')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('a title scales to 150% at most', () => {
  render(<Text variant="title">Something went wrong</Text>);

  expect(screen.getByText('Something went wrong')).toHaveProp('maxFontSizeMultiplier', 1.5);
});

test('a row omits its leading element', () => {
  render(<ListRow title="Certifications" leading={<Text>JL</Text>} />);

  expect(screen.queryByText('JL')).toBeNull();
});

test('the floating button has an accessible name and no visible label', () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Fab label="New incident" onPress={jest.fn()} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByRole('button', { name: 'New incident' })).toHaveTextContent('');
});

test("a picker's value can wrap to a second line", () => {
  render(<PickerButton label="Issued" text="Nov 20, 2026" icon={Calendar} onPress={jest.fn()} />);

  expect(screen.getByText('Nov 20, 2026')).toHaveProp('numberOfLines', 2);
});

import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Calendar, CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { ContentColumn } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useIsWideLayout } from '@/hooks/common/use-layout';
import { type CalendarView, getAdjacentPeriodDate, getPeriod } from '@/lib/calendar';
import { formatDate, getWeekRange, isDateInRange, listDates } from '@/lib/dates';
import { t } from '@/translations';

import { type CalendarState, CalendarStateContext } from './calendar-context';
import { MonthDayCell, WeekDayCell } from './day-cells';

const VIEW_OPTIONS = (['month', 'week'] as const).map((value) => ({
  value,
  label: t(`home.views.${value}`),
}));

// The library reads its theme once, so the card behind it supplies the color.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const GRID_STYLE = { paddingLeft: 0, paddingRight: 0, marginTop: 0, marginBottom: 0 };
const FULL_MONTH_NAME_MIN_WIDTH = 384;

const EmptyHeader = () => null;

interface IncidentCalendarProps extends Omit<CalendarState, 'period'> {
  view: CalendarView;
  onChangeView: (view: CalendarView) => void;
}

export function IncidentCalendar({ view, onChangeView, ...state }: IncidentCalendarProps) {
  const { today, selectedDate, onSelectDate } = state;
  const isWide = useIsWideLayout();
  const [width, setWidth] = useState<number>();
  const period = getPeriod(view, selectedDate);
  const isNarrow = width !== undefined && width < FULL_MONTH_NAME_MIN_WIDTH;

  function movePeriod(direction: -1 | 1) {
    onSelectDate(getAdjacentPeriodDate(view, selectedDate, direction, today));
  }

  function handleWeekSwipe(date: string) {
    if (!isDateInRange(date, period)) movePeriod(date < period.from ? -1 : 1);
  }

  return (
    <ContentColumn className={cn(!isWide && 'px-0')}>
      <Card className={cn(!isWide && '-mt-px rounded-none border-x-0')}>
        <View
          className={cn('flex-row items-center justify-between py-2', isNarrow ? 'pr-2' : 'pr-4')}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
        >
          <View className="shrink flex-row items-center">
            <IconButton
              icon={ChevronLeft}
              label={t(`home.previous.${view}`)}
              onPress={() => movePeriod(-1)}
            />
            <Text
              variant="strong"
              role="heading"
              maxFontSizeMultiplier={1.3}
              className="shrink text-center"
            >
              {formatDate(selectedDate, isNarrow ? 'shortMonthYear' : 'monthYear')}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t(`home.next.${view}`)}
              onPress={() => movePeriod(1)}
            />
          </View>
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
        </View>

        <View aria-hidden className="flex-row pb-1">
          {listDates(getWeekRange(selectedDate)).map((date) => (
            <Text
              key={date}
              variant="caption"
              maxFontSizeMultiplier={1.3}
              className="flex-1 text-center"
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </View>

        <CalendarStateContext value={{ ...state, period }}>
          {view === 'month' ? (
            <Calendar
              key={period.from}
              current={period.from}
              customHeader={EmptyHeader}
              dayComponent={MonthDayCell}
              theme={GRID_THEME}
              style={GRID_STYLE}
            />
          ) : (
            <CalendarProvider
              key={`${period.from}:${width}`}
              date={period.from}
              onDateChanged={handleWeekSwipe}
              style={{ flex: 0, flexBasis: 'auto' }}
            >
              <WeekCalendar
                hideDayNames
                allowShadow={false}
                calendarWidth={width}
                dayComponent={WeekDayCell}
                theme={GRID_THEME}
                style={GRID_STYLE}
              />
            </CalendarProvider>
          )}
        </CalendarStateContext>
      </Card>
    </ContentColumn>
  );
}

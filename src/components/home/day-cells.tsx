import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Users from 'lucide-react-native/icons/users';
import { type ComponentType, memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import type { CalendarDay, Incident } from '@/api/schema';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsWideLayout } from '@/hooks/common/use-layout';
import { useRequiredContext } from '@/hooks/common/use-required-context';
import { useTheme } from '@/hooks/common/use-theme';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useIncidentWithPendingChanges } from '@/hooks/incidents/use-incidents';
import { formatDate, isDateInRange } from '@/lib/dates';
import { DISPLAY_STATUS_TONES, getCardCount, getDisplayStatus } from '@/lib/incidents';
import { formatTime } from '@/lib/instants';
import { TONE_CLASSES } from '@/lib/theme';
import { t } from '@/translations';

import { CalendarStateContext } from './calendar-context';

const WIDE_CELL_CARD_COUNT = 2;
/** Below this window width, "Reported" needs a smaller font to fit a cell. */
const REGULAR_FONT_MIN_WIDTH = 360;

interface DayLayout {
  className: string;
  selectedClassName?: string;
  Incidents: ComponentType<CalendarDay>;
}

interface DayButtonProps extends DayLayout {
  date: string;
  day: CalendarDay | undefined;
  isSelected: boolean;
  isToday: boolean;
  isInPeriod: boolean;
  onSelectDate: (date: string) => void;
}

/** Passes on only its own day's part of the context, so that a change renders one cell. */
function DayCell({ date: dateData, ...layout }: DayLayout & { date?: DateData }) {
  const { today, selectedDate, period, days, onSelectDate } = useRequiredContext(
    CalendarStateContext,
    'CalendarStateContext',
  );
  if (!dateData) return null;
  const date = dateData.dateString;

  return (
    <DayButton
      date={date}
      day={days.find((day) => day.date === date)}
      isSelected={date === selectedDate}
      isToday={date === today}
      isInPeriod={isDateInRange(date, period)}
      onSelectDate={onSelectDate}
      {...layout}
    />
  );
}

const DayButton = memo(function DayButton({
  date,
  day,
  isSelected,
  isToday,
  isInPeriod,
  onSelectDate,
  className,
  selectedClassName,
  Incidents,
}: DayButtonProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'weekday')}, ${t('incidents.count', { count: day?.incidentCount ?? 0 })}`}
      onPress={() => onSelectDate(date)}
      className={cn(
        'w-full grow items-center gap-0.5 py-0.5',
        className,
        isSelected && selectedClassName,
      )}
    >
      <View
        className={cn(
          'h-7 w-7 items-center justify-center rounded-full',
          isToday && 'bg-primary-tint',
          isSelected && 'bg-primary-fill',
        )}
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.3}
          className={cn(
            !isInPeriod && 'font-normal text-muted',
            isToday && 'text-primary',
            isSelected && 'text-on-fill',
          )}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
      {day && <Incidents {...day} />}
    </Pressable>
  );
});

export function MonthDayCell({ date }: { date?: DateData }) {
  return (
    <DayCell
      date={date}
      className="min-h-12 border-t border-border px-px"
      selectedClassName="bg-background"
      Incidents={CompactIncidentCards}
    />
  );
}

export function WeekDayCell({ date }: { date?: DateData }) {
  return <DayCell date={date} className="min-h-12" Incidents={StatusDots} />;
}

function CompactIncidentCards({ incidents, incidentCount }: CalendarDay) {
  const isWide = useIsWideLayout();
  const cardCount = isWide ? WIDE_CELL_CARD_COUNT : 1;
  return (
    <>
      {incidents.slice(0, cardCount).map((incident) => (
        <CompactIncidentCard key={incident.id} incident={incident} hasTime={isWide} />
      ))}
      {incidentCount > cardCount && (
        <Text allowFontScaling={false} className="font-medium text-2xs text-muted">
          +{incidentCount - cardCount}
        </Text>
      )}
    </>
  );
}

function StatusDots({ incidents }: CalendarDay) {
  return (
    <View className="flex-row gap-0.5">
      {incidents.map((incident) => (
        <StatusDot key={incident.id} incident={incident} />
      ))}
    </View>
  );
}

function StatusDot({ incident }: { incident: Incident }) {
  const { colorScheme, colors } = useTheme();
  const tone = DISPLAY_STATUS_TONES[getDisplayStatus(useIncidentWithPendingChanges(incident))];
  // The fill colors are too dim for so small a mark on a dark surface.
  const backgroundColor = colorScheme === 'dark' ? colors[tone] : colors[`${tone}-fill`];
  return <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor }} />;
}

/** Its text does not scale, as a cell is a seventh of the screen. The full card below it does. */
function CompactIncidentCard(props: { incident: Incident; hasTime: boolean }) {
  const incident = useIncidentWithPendingChanges(props.incident);
  const timeZone = useTimeZone();
  const status = getDisplayStatus(incident);
  const tone = DISPLAY_STATUS_TONES[status];
  const hasRegularFont = useWindowDimensions().width >= REGULAR_FONT_MIN_WIDTH;
  const textClasses = cn(
    'font-semibold tracking-[-0.3px]',
    hasRegularFont ? 'text-2xs' : 'text-3xs',
    TONE_CLASSES[tone].text,
  );

  return (
    <View className={cn('w-full items-center rounded-md py-0.5', TONE_CLASSES[tone].tint)}>
      <View className="flex-row flex-wrap justify-center gap-x-1">
        {props.hasTime && (
          <Text allowFontScaling={false} className={textClasses}>
            {formatTime(incident.openedAt, timeZone)}
          </Text>
        )}
        <Text allowFontScaling={false} className={textClasses}>
          {t(`incidents.statuses.${status}`)}
        </Text>
      </View>
      <View className="w-full flex-row items-center justify-evenly">
        <Icon as={INCIDENT_TYPE_ICONS[incident.type]} color={tone} size={11} />
        {!incident.isImported && (
          <View className="flex-row items-center gap-px">
            <Icon as={Users} color={tone} size={11} />
            <Text allowFontScaling={false} className={textClasses}>
              {getCardCount(incident)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

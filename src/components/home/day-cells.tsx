import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import type { CalendarDay, Incident } from '@/api/schema';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useRequiredContext } from '@/hooks/common/use-required-context';
import { useIsWideLayout, useTheme } from '@/hooks/common/use-theme';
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

interface DayCellProps {
  date: DateData;
  className: string;
  selectedClassName?: string;
  renderIncidents: (day: CalendarDay) => ReactNode;
}

function DayCell({ date, className, selectedClassName, renderIncidents }: DayCellProps) {
  const { today, selectedDate, period, days, onSelectDate } = useRequiredContext(
    CalendarStateContext,
    'CalendarStateContext',
  );
  const { dateString } = date;
  const day = days.find((other) => other.date === dateString);
  const isSelected = dateString === selectedDate;
  const isToday = dateString === today;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(dateString, 'weekday')}, ${t('incidents.count', { count: day?.incidentCount ?? 0 })}`}
      onPress={() => onSelectDate(dateString)}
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
            !isDateInRange(dateString, period) && 'font-normal text-muted',
            isToday && 'text-primary',
            isSelected && 'text-on-fill',
          )}
        >
          {date.day}
        </Text>
      </View>
      {day && renderIncidents(day)}
    </Pressable>
  );
}

export function MonthDayCell({ date }: { date?: DateData }) {
  const isWide = useIsWideLayout();
  const cardCount = isWide ? WIDE_CELL_CARD_COUNT : 1;
  if (!date) return null;

  return (
    <DayCell
      date={date}
      className="min-h-12 border-t border-border px-px"
      selectedClassName="bg-background"
      renderIncidents={({ incidents, incidentCount }) => (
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
      )}
    />
  );
}

export function WeekDayCell({ date }: { date?: DateData }) {
  if (!date) return null;
  return (
    <DayCell
      date={date}
      className="min-h-12"
      renderIncidents={({ incidents }) => (
        <View className="flex-row gap-0.5">
          {incidents.map((incident) => (
            <StatusDot key={incident.id} incident={incident} />
          ))}
        </View>
      )}
    />
  );
}

function StatusDot({ incident }: { incident: Incident }) {
  const { colorScheme, colors } = useTheme();
  const tone = DISPLAY_STATUS_TONES[getDisplayStatus(incident)];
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

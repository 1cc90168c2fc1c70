import { createContext } from 'react';

import type { CalendarDay } from '@/api/schema';
import type { DateRange } from '@/lib/dates';

export interface CalendarState {
  today: string;
  selectedDate: string;
  period: DateRange;
  days: CalendarDay[];
  onSelectDate: (date: string) => void;
}

/** react-native-calendars creates the day cells and passes them no data of ours. */
export const CalendarStateContext = createContext<CalendarState | null>(null);

import type { Incident } from '@/api/schema';

import {
  addDaysToDate,
  addMonthsToDate,
  type DateRange,
  getMonthRange,
  getWeekRange,
  isDateInRange,
} from './dates';
import { toZonedDate } from './instants';

export type CalendarView = 'month' | 'week';

export type AgendaRow =
  | { kind: 'heading'; id: string; date: string }
  | { kind: 'incident'; id: string; incident: Incident };

export function getPeriod(view: CalendarView, date: string): DateRange {
  return view === 'month' ? getMonthRange(date) : getWeekRange(date);
}

/** Returns the dates that have a cell: the period, extended to whole weeks. */
export function getGridRange(view: CalendarView, selectedDate: string): DateRange {
  const { from, to } = getPeriod(view, selectedDate);
  return { from: getWeekRange(from).from, to: getWeekRange(to).to };
}

/** Returns the dates listed below the grid. A week lists back from the selected date. */
export function getAgendaRange(view: CalendarView, selectedDate: string): DateRange {
  return {
    from: view === 'week' ? getWeekRange(selectedDate).from : selectedDate,
    to: selectedDate,
  };
}

/** Returns the date to select after moving one period back (-1) or forward (1). */
export function getAdjacentPeriodDate(
  view: CalendarView,
  selectedDate: string,
  direction: -1 | 1,
  today: string,
): string {
  const date =
    view === 'month'
      ? addMonthsToDate(selectedDate, direction)
      : addDaysToDate(selectedDate, 7 * direction);
  const period = getPeriod(view, date);
  if (isDateInRange(today, period)) return today;
  return view === 'month' ? period.from : period.to;
}

/** Groups `incidents`, which are newest first, under headings. `selectedDate` always has one. */
export function buildAgendaRows(
  incidents: Incident[],
  selectedDate: string,
  timeZone: string,
): AgendaRow[] {
  const rows: AgendaRow[] = [{ kind: 'heading', id: selectedDate, date: selectedDate }];
  let headingDate = selectedDate;
  for (const incident of incidents) {
    const date = toZonedDate(incident.openedAt, timeZone);
    if (date < headingDate) {
      rows.push({ kind: 'heading', id: date, date });
      headingDate = date;
    }
    rows.push({ kind: 'incident', id: incident.id, incident });
  }
  return rows;
}

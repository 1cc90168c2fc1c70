/** Two years of incidents, imported as one file. Creating each through the API would take minutes. */

import type { ApiClient } from '@/api/client';
import { uploadSpreadsheet } from '@/api/imports';
import type { Import, ImportField, IncidentType } from '@/api/schema';
import { addDaysToDate, addMonthsToDate, listDates } from '@/lib/dates';
import { INCIDENT_TYPES } from '@/lib/incidents';
import { HOUR_MS, MINUTE_MS, toEpochMs, toZonedDate } from '@/lib/instants';
import { selectCalendarRange } from '@/lib/statistics-ranges';

import { waitForImport } from '../imports';
import type { DemoFleet } from './apparatus';
import { DEMO_TIME_ZONE, type DemoDepartment } from './department';
import { RECENT_INCIDENTS_SPAN_MS } from './incidents';
import { createRandom, type Random } from './random';

/** Fixed, so that the history is reproducible. */
const RANDOM_SEED = 20_240_611;
const HISTORY_MONTH_COUNT = 24;
const MAX_INCIDENTS_PER_DAY = 4;
const DAILY_GROWTH = 0.07 / 365;
const MISSING_TIMES_PROBABILITY = 0.04;

/** The mean incidents per day in each month, from January. */
const DAILY_RATES = [1.2, 1.05, 1.1, 1.25, 1.2, 1.4, 1.65, 1.5, 1.2, 1.15, 1.2, 1.3];
/** Each range holds an equal share of the incidents, so overlapping hours are busier. */
const HOUR_RANGES = [
  [0, 24],
  [0, 24],
  [7, 22],
  [9, 20],
  [16, 19],
] as const;
const STATION_NAMES = ['Station 1', 'Station 1', 'Station 2'];
const STREETS = [
  'Oak Street',
  'Birch Way',
  'Mill Road',
  'Lakeview Drive',
  'Quarry Road',
  'Orchard Lane',
  'Church Street',
  'Tamarack Court',
];

const DISPATCH_NOTES: Record<IncidentType, string[]> = {
  ems: [
    'Chest pain',
    'Difficulty breathing',
    'Fall with a head injury',
    'Diabetic emergency',
    'Possible stroke',
    'Seizure, now awake',
    'Allergic reaction',
    'Fainted, breathing normally',
    'Medical alarm, no answer',
    'Deep cut from a saw',
    'Abdominal pain',
  ],
  service: ['Lift assist', 'Tree across the road', 'Water in the basement'],
  fire: ['Smoke in the kitchen', 'Burn pile out of control', 'Vehicle fire in the driveway'],
  rescue: ['Two-car crash with injuries', 'Car in the ditch, driver trapped'],
  hazmat: ['Smell of propane'],
  other: ['Automatic alarm'],
};

const COLUMNS = [
  'number',
  'type',
  'address',
  'notes',
  'station',
  'unitNumber',
  'openedAt',
  'dispatchedAt',
  'enRouteAt',
  'onSceneAt',
  'clearedAt',
] satisfies ImportField[];

/** Returns the time columns. They have no UTC offset, so the import reads them as local times. */
function generateTimes(random: Random, date: string): string[] {
  const [firstHour, endHour] = random.pickItem(HOUR_RANGES);
  const hours = random.pickNumber(firstHour, endHour);
  // The import rejects a time in the hour that daylight saving skips, on a Sunday in March.
  const mayBeSkipped = date.slice(5, 7) === '03' && hours < 3;
  const opened = toEpochMs(date) + (mayBeSkipped ? hours + 3 : hours) * HOUR_MS;
  const enRoute = opened + random.pickNumber(0.8, 3) * MINUTE_MS;
  const onScene = enRoute + (2.5 + random.pickNumber(0, 2.8) ** 2) * MINUTE_MS;
  const cleared = onScene + random.pickNumber(15, 70) * MINUTE_MS;

  const arrivalTimes =
    random.pickNumber() < MISSING_TIMES_PROBABILITY ? [null, null] : [enRoute, onScene];
  return [opened, opened, ...arrivalTimes, cleared].map((time) =>
    time === null ? '' : new Date(time).toISOString().slice(0, 19),
  );
}

/** Returns one row for each unit on the incident. A type with more notes is more frequent. */
function generateIncidentRows(random: Random, fleet: DemoFleet, date: string, index: number) {
  const { type, notes } = random.pickItem(
    INCIDENT_TYPES.flatMap((type) => DISPATCH_NOTES[type].map((notes) => ({ type, notes }))),
  );
  const number = `CAD-${date.replaceAll('-', '').slice(2)}${index + 1}`;
  const address = `${Math.ceil(random.pickNumber(0, 240))} ${random.pickItem(STREETS)}`;
  const stationName = random.pickItem(STATION_NAMES);
  const times = generateTimes(random, date);
  return fleet
    .filter(({ incidentTypes }) => incidentTypes.includes(type))
    .map(({ unitNumber }) => [number, type, address, notes, stationName, unitNumber, ...times]);
}

function generateHistoryRows(fleet: DemoFleet): string[][] {
  const random = createRandom(RANDOM_SEED);
  const today = toZonedDate(Date.now(), DEMO_TIME_ZONE);
  const { from } = selectCalendarRange('year', addMonthsToDate(today, -HISTORY_MONTH_COUNT));
  const to = addDaysToDate(toZonedDate(Date.now() - RECENT_INCIDENTS_SPAN_MS, DEMO_TIME_ZONE), -1);

  return listDates({ from, to }).flatMap((date, dayIndex) => {
    const dailyRate = DAILY_RATES[Number(date.slice(5, 7)) - 1]! * (1 + dayIndex * DAILY_GROWTH);
    return Array.from({ length: MAX_INCIDENTS_PER_DAY })
      .filter(() => random.pickNumber(0, MAX_INCIDENTS_PER_DAY) < dailyRate)
      .flatMap((_, index) => generateIncidentRows(random, fleet, date, index));
  });
}

async function importRows(client: ApiClient, rows: string[][]): Promise<Import> {
  const csv = [COLUMNS, ...rows].map((row) => `"${row.join('","')}"\n`);
  const file = new File(csv, 'county-dispatch-history.csv', { type: 'text/csv' });
  const { id } = await uploadSpreadsheet(client, { entityType: 'incident', file });

  const mapping = Object.fromEntries(COLUMNS.map((field, index) => [field, index]));
  await client.request('post', '/imports/{id}/commit', {
    path: { id },
    body: { headerRow: 1, mapping },
  });
  return waitForImport(client, id);
}

export async function seedIncidentHistory({ admin }: DemoDepartment, fleet: DemoFleet) {
  const { status, errorCount } = await importRows(admin.client, generateHistoryRows(fleet));
  if (status !== 'completed' || errorCount > 0) {
    throw new Error(`the history import ended with status ${status} and errorCount ${errorCount}`);
  }
}

import type { TrainingCategory } from '@/api/schema';
import { createTrainingSession, updateTrainingDesignations } from '@/api/training';
import { addDaysToDate } from '@/lib/dates';
import { toZonedDate } from '@/lib/instants';

import { DEMO_TIME_ZONE, type DemoDepartment } from './department';

type DemoSession = [
  dayOffset: number,
  topic: string,
  category: TrainingCategory,
  hours: number,
  instructor: string,
];

const SESSIONS: DemoSession[] = [
  [-170, 'Rural water supply and tender shuttle', 'driver', 6, 'Dana Brandt'],
  [-150, 'Live burn at the county tower', 'facility', 8, 'County Fire Academy'],
  [-131, 'Hazmat operations refresher', 'hazmat', 6, 'County Hazmat Team'],
  [-110, 'Vehicle extrication', 'company', 4, 'Maya Okafor'],
  [-96, 'Incident command and size-up', 'officer', 8, 'Carla Whitfield'],
  [-82, 'Search and rescue in the smoke house', 'facility', 8, 'County Fire Academy'],
  [-61, 'Emergency vehicle operations course', 'driver', 8, 'Dana Brandt'],
  [-47, 'Chimney fires', 'company', 2.5, 'Eli Thornton'],
  [-33, 'Forcible entry', 'company', 3, 'Ren Tanaka'],
  [-26, 'Radio procedures', 'other', 1, 'Sam Novak'],
  [-19, 'Ground ladders', 'company', 2.5, 'Maya Okafor'],
  [-7, 'Ice rescue', 'company', 8, 'Eli Thornton'],
  [-6, 'Propane and natural gas emergencies', 'hazmat', 6, 'County Hazmat Team'],
  [-5, 'Mayday and firefighter survival', 'facility', 4, 'County Fire Academy'],
  [-4, 'Cold weather pump operations', 'driver', 3, 'Dana Brandt'],
  [-3, 'Report writing and review', 'officer', 2, 'Carla Whitfield'],
  [-2, 'High-performance CPR', 'ems', 1.5, 'Priya Raman'],
  [-1, 'Hose advancement', 'company', 2.5, 'Eli Thornton'],
  [6, 'SCBA confidence course', 'company', 3, 'Ren Tanaka'],
];

const OFFICER_RANKS = ['Chief', 'Assistant chief', 'Captain', 'Lieutenant'];
const DRIVER_RANKS = ['Engineer', 'Lieutenant', 'Firefighter/EMT'];

/** Each member is absent from one session in this many. */
const ABSENCE_INTERVAL = 5;

export async function seedTraining(department: DemoDepartment) {
  const { admin, trainingOfficer, responder, otherResponders } = department;
  const { client } = trainingOfficer;
  const today = toZonedDate(Date.now(), DEMO_TIME_ZONE);
  const members = [admin, trainingOfficer, responder, ...otherResponders].map(
    ({ member }) => member,
  );
  const officers = members.filter(({ rank }) => OFFICER_RANKS.includes(rank));
  const drivers = members.filter(({ rank }) => DRIVER_RANKS.includes(rank));
  const membersByCategory = new Map([
    ['officer', officers],
    ['driver', drivers],
  ]);

  for (const { id } of officers) await updateTrainingDesignations(client, id, { isOfficer: true });
  for (const { id } of drivers) await updateTrainingDesignations(client, id, { isDriver: true });

  for (const [sessionIndex, session] of SESSIONS.entries()) {
    const [dayOffset, topic, category, hours, instructor] = session;
    const attendeeIds = (membersByCategory.get(category) ?? members)
      .filter((_, memberIndex) => (memberIndex + sessionIndex) % ABSENCE_INTERVAL !== 0)
      .map(({ id }) => id);
    const date = addDaysToDate(today, dayOffset);
    await createTrainingSession(client, { topic, category, date, hours, instructor, attendeeIds });
  }
}

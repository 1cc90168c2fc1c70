import type { Page } from '@playwright/test';

import { fetchImports } from '@/api/imports';
import type { Import } from '@/api/schema';

import { getButton } from '../../support/actions';
import { chooseCsvFile, openNextStep } from '../../support/imports';
import type { SceneOptions, ScreenDeclaration } from '../harness/scene';

/** Every valid date reads as month-first and as day-first. The last row is dated 30 February. */
const INCIDENTS_CSV = `Incident Number,Date,Time,Type,Address,Unit,On Scene,Weather at the time of the alarm
25-001,03/04/2025,14:32,Structure fire,15 Mill Road,E1,14:39,Rain
25-002,05/06/2025,23:30,Motor vehicle accident with entrapment and injuries,230 Birch Way,R2,23:41,Fog
25-003,02/30/2025,08:10,Code 7,9 Quarry Road,M1,08:16,Snow
`;

const STEP_HEADINGS = [
  'Match the columns',
  'Month or day first?',
  'Match the call types',
  'Check and import',
];

const chooseFile = (page: Page) =>
  chooseCsvFile(page, 'County dispatch export 2025 (final).csv', INCIDENTS_CSV);

async function advanceSteps(page: Page, stepCount: number) {
  await chooseFile(page);
  for (const heading of STEP_HEADINGS.slice(0, stepCount)) await openNextStep(page, heading);
}

function overrideImport(overrides: Partial<Import>): SceneOptions {
  return {
    reviveResponse: (_key, value) =>
      value instanceof Object && 'plannedCount' in value ? { ...value, ...overrides } : value,
  };
}

export const screens: ScreenDeclaration[] = [
  { route: '/imports', states: ['long', 'error', 'empty', 'no-permission'] },
  {
    route: '/imports/new',
    // A preview stores no record, so it does not change another scene.
    writes: 'served',
    scenes: {
      file: { act: chooseFile },
      'upload-failed': {
        writes: 'error',
        act: (page) => chooseFile(page).then(() => getButton(page, 'Next').click()),
      },
      columns: { act: (page) => advanceSteps(page, 1) },
      'column-picker': {
        act: (page) => advanceSteps(page, 1).then(() => getButton(page, /^Address/).click()),
      },
      dates: { act: (page) => advanceSteps(page, 2) },
      types: { act: (page) => advanceSteps(page, 3) },
      review: { act: (page) => advanceSteps(page, 4) },
    },
  },
  {
    route: '/imports/[id]',
    getParams: async (client) => ({ id: (await fetchImports(client, {})).items[0]!.id }),
    states: ['long'],
    scenes: {
      running: overrideImport({ status: 'running', plannedCount: 12_480, createdCount: 8000 }),
      interrupted: overrideImport({ status: 'failed', createdCount: 1 }),
      'interrupted-file-expired': overrideImport({
        status: 'failed',
        createdCount: 1,
        fileExpiresAt: null,
      }),
      undoing: overrideImport({ status: 'undoing', deletedCount: 1 }),
      'undo-interrupted': overrideImport({ status: 'failed', deletedCount: 1 }),
      undone: overrideImport({ status: 'undone', deletedCount: 2 }),
      'confirm-undo': { act: (page) => getButton(page, 'Undo import').click() },
    },
  },
];

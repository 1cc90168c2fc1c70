import type { Page } from '@playwright/test';
import { NARRATIVE } from '@test/report-records';

import type { ApiClient } from '@/api/client';
import { fetchIncident } from '@/api/incidents';
import {
  fetchDraftReports,
  fetchReportsAwaitingReview,
  fetchUnreportedIncidents,
} from '@/api/reports';

import {
  chooseMenuAction,
  getButton,
  getField,
  getText,
  pressSheetButton,
} from '../../support/actions';
import { choosePhotos } from '../../support/media';
import { findIncident } from '../harness/demo-records';
import { getLogin } from '../harness/logins';
import { selectTab } from '../harness/page-actions';
import { enlargeValue, overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

const findReportedFire = findIncident({ reportStatus: 'approved', type: 'fire' });

async function findApprovedReport(client: ApiClient) {
  const { report } = await fetchIncident(client, (await findReportedFire(client)).id);
  return { id: report!.id };
}

async function findUnreportedIncident(client: ApiClient) {
  return { id: (await fetchUnreportedIncidents(client, {})).items[0]!.id };
}

async function findSubmittedReport(client: ApiClient) {
  return { id: (await fetchReportsAwaitingReview(client, {})).items[0]!.id };
}

async function findSubmittedIncident(client: ApiClient) {
  return { id: (await fetchReportsAwaitingReview(client, {})).items[0]!.incidentId };
}

async function findReturnedIncident() {
  const { items } = await fetchDraftReports((await getLogin('responder')).client, {});
  return { id: items.find(({ status }) => status === 'returned')!.incidentId };
}

const fillNarrative = (page: Page) => getField(page, 'Narrative').fill(NARRATIVE);

async function startReportOffline(page: Page) {
  await selectTab(/^No report/)(page);
  await getButton(page, /\d{4}-\d{4}/)
    .first()
    .click();
  // The personnel are prefilled when the incident's timeline arrives.
  await getText(page, /^[1-9]\d* members?$/).waitFor();
  await fillNarrative(page);
  await page.context().setOffline(true);
}

async function submitOffline(page: Page) {
  await startReportOffline(page);
  await getButton(page, 'Submit').click();
  await selectTab(/^My drafts/)(page);
}

async function discardOffline(page: Page) {
  await startReportOffline(page);
  await chooseMenuAction(page, 'Discard draft');
  await pressSheetButton(page, 'Discard this draft?', 'Discard draft');
  await getButton(page, /waiting to send$/).click();
  await getText(page, /^Removal of draft report/).waitFor();
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/reports',
    states: ['long', 'loading', 'error', 'offline', 'uncached', 'empty'],
    scenes: {
      drafts: { user: 'responder' },
      'no-drafts': { act: selectTab(/^My drafts/) },
      unreported: { act: selectTab(/^No report/) },
      'other-drafts': { act: selectTab(/^Others/) },
      pending: { writes: 'aborted', act: submitOffline },
      'queued-discard': { writes: 'aborted', act: discardOffline },
      'queued-report': {
        writes: 'aborted',
        async act(page) {
          await submitOffline(page);
          await getText(page, 'Ready to send').click();
        },
      },
    },
  },
  {
    route: '/incidents/[id]/report',
    getParams: findUnreportedIncident,
    maxHeight: 3200,
    form: { submitLabel: 'Submit' },
    states: ['long', 'loading', 'error', 'offline', 'not-found', 'invalid'],
    scenes: {
      returned: { user: 'responder', getParams: findReturnedIncident },
      'confirm-discard': {
        getParams: findReturnedIncident,
        act: (page) => chooseMenuAction(page, 'Discard draft'),
      },
      'reassign-picker': {
        getParams: findReturnedIncident,
        act: (page) => chooseMenuAction(page, 'Reassign author'),
      },
      conflict: {
        getParams: findReturnedIncident,
        writes: 'conflict',
        maxHeight: 0,
        act: (page) => fillNarrative(page).then(() => getButton(page, 'Reload').waitFor()),
      },
      'conflict-copy': {
        getParams: findReturnedIncident,
        writes: 'conflict',
        maxHeight: 0,
        act: (page) => fillNarrative(page).then(() => getButton(page, 'Reload').click()),
      },
      rejected: {
        getParams: findReturnedIncident,
        writes: 'invalid',
        maxHeight: 0,
        act: (page) =>
          fillNarrative(page).then(() =>
            getText(page, 'Your text is kept on this phone.').waitFor(),
          ),
      },
      'photo-pending': { writes: 'aborted', act: choosePhotos },
      'photo-failed': { writes: 'error', act: choosePhotos },
      review: { getParams: findSubmittedIncident },
      'confirm-approve': {
        getParams: findSubmittedIncident,
        act: (page) => getButton(page, 'Approve').click(),
      },
      approved: { getParams: findReportedFire },
      'approved-long': { getParams: findReportedFire, reviveResponse: enlargeValue },
      'approved-menu': {
        getParams: findReportedFire,
        act: (page) => getButton(page, 'More actions').click(),
      },
      print: {
        getParams: findReportedFire,
        act: (page) => getButton(page, 'Print or share').click(),
      },
      'photo-viewer': {
        getParams: findReportedFire,
        act: (page) => getButton(page, 'View photo 1').click(),
      },
      'no-permission': {
        user: 'dispatcher',
        getParams: findReportedFire,
        reviveResponse: overrideValues({ isReadable: false }),
      },
    },
  },
  {
    route: '/reports/[id]/return',
    getParams: findSubmittedReport,
    form: {
      submitLabel: 'Return to author',
      fill: (page) => getField(page, 'What needs to change?').fill('Add the time of the handover.'),
    },
    states: ['invalid', 'saving', 'save-failed', 'unsaved', 'not-found', 'no-permission'],
  },
  {
    route: '/reports/[id]/amend',
    getParams: findApprovedReport,
    form: {
      submitLabel: 'Start amendment',
      fill: (page) => getField(page, 'Reason for the amendment').fill('The loss was revised.'),
    },
    states: ['long', 'loading', 'error', 'invalid', 'saving', 'no-permission'],
  },
  {
    route: '/reports/[id]/revisions',
    getParams: findApprovedReport,
    states: ['long', 'loading', 'error', 'offline', 'not-found'],
    scenes: { empty: { getParams: findSubmittedReport } },
  },
  {
    route: '/reports/[id]/revisions/[number]',
    getParams: async (client) => ({ ...(await findApprovedReport(client)), number: 1 }),
    states: ['loading', 'error', 'not-found'],
  },
];

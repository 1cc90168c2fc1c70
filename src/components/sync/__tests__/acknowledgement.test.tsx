import { openIncident } from '@test/records';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { NARRATIVE } from '@test/report-records';
import { editReport } from '@test/sync-actions';
import { act, screen } from '@testing-library/react-native';

import { submitDraft } from '@/services/reports/report-queue';

const MAX_MICROTASK_ROUNDS = 10;

/** Reconnects and sends the queue without running a timer, so only the next frame is rendered. */
async function sendQueueWithoutTimers(phone) {
  phone.setConnected(true);
  // `renderRouter` fakes `queueMicrotask`, with which the queue starts each attempt.
  for (let round = 0; round < MAX_MICROTASK_ROUNDS; round++) {
    await act(async () => jest.runAllTicks());
  }
  expect((await phone.getAccount()).syncQueue.store.getState().mutations).toEqual([]);
}

test('a submitted report goes from Ready to send to Submitted in one frame', async () => {
  const { admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const department = await phone.signInToDepartment(admin);
  await renderApp(phone, `/incidents/${incident.id}`);
  phone.setConnected(false);
  act(() => editReport(department, incident, { narrative: NARRATIVE }, submitDraft));
  await advanceTime();

  await sendQueueWithoutTimers(phone);

  expect(screen.getByText('Submitted · Test Admin')).toBeVisible();
});

test("an incident's cards stay Active in the frame after a status change is sent", async () => {
  const { admin, phone } = await createTestDepartment();
  await openIncident(admin);
  await phone.signIn(admin);
  await renderApp(phone);
  await screen.findByRole('button', { name: /14:32 · Fire/ });
  phone.setConnected(false);
  await pressControl('Responding');

  await sendQueueWithoutTimers(phone);

  expect(screen.getAllByText('Active')).toHaveLength(3);
  expect(screen.queryAllByText('Open')).toHaveLength(0);
});

import { openIncident } from '@test/records';
import { advanceTime, createTestDepartment } from '@test/render-app';
import { editReport } from '@test/sync-actions';
import fc from 'fast-check';

import { fetchIncident } from '@/api/incidents';
import { fetchReport } from '@/api/reports';
import { getDefaultNextState } from '@/lib/transitions';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

const PARAMETERS = { seed: 20270109, numRuns: 100 };

const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'dropRequest',
  'loseResponse',
  'delayResponse',
);
const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('changeStatus', 'saveReport') },
    { weight: 1, arbitrary: fc.constantFrom('restartApp', 'toggleConnection', 'signInAgain') },
  ),
  incidentIndex: fc.nat(1),
  delayMs: fc.constantFrom(0, 500, 4000),
});

/** Runs the steps, and returns the writes that the phone made and those that the server applied. */
async function runScenario(steps, faults) {
  jest.clearAllTimers();
  const { server, admin, phone } = await createTestDepartment();
  const incidents = [await openIncident(admin), await openIncident(admin)];
  await phone.signIn(admin);

  const madeWrites = [];
  const appliedWrites = [];
  const statesByIncident = incidents.map(() => []);
  const remainingFaults = [...faults];
  let isConnected = true;

  // Each write is identified by its index in the timeline or by its report version, so one that
  // the server applies twice is recorded twice.
  const appliedKeys = new Set();
  function recordWrite(key, write) {
    if (!appliedKeys.has(key)) appliedWrites.push(write);
    appliedKeys.add(key);
  }
  async function recordServerState() {
    for (const [index, { id }] of incidents.entries()) {
      const { timeline, report } = await fetchIncident(admin.client, id);
      timeline.forEach(({ state }, entryIndex) =>
        recordWrite(`${id}/${entryIndex}`, `status ${index} ${entryIndex} ${state}`),
      );
      if (!report) continue;
      const { version, narrative } = await fetchReport(admin.client, report.id);
      if (narrative !== '') recordWrite(`${report.id}/${version}`, narrative);
    }
  }

  server.interceptor = async (request, forwardRequest) => {
    if (request.method === 'get' || request.url.startsWith('/auth')) return forwardRequest();
    const fault = remainingFaults.shift();
    if (fault === 'dropRequest') throw new Error('the request was dropped');
    const response = await forwardRequest();
    await recordServerState();
    if (fault === 'loseResponse') throw new Error('the response was lost');
    // The next step then runs while this request is in flight.
    if (fault === 'delayResponse') await new Promise((resolve) => setTimeout(resolve, 3000));
    return response;
  };

  const actions = {
    changeStatus(department, index) {
      const states = statesByIncident[index];
      const state = getDefaultNextState(states.at(-1) ?? null);
      enqueueStatusChange(department, { incident: incidents[index], state, member: admin.member });
      madeWrites.push(`status ${index} ${states.length} ${state}`);
      states.push(state);
    },
    saveReport(department, index) {
      const narrative = `report ${index} ${madeWrites.length}`;
      editReport(department, incidents[index], { narrative });
      madeWrites.push(narrative);
    },
    async restartApp() {
      phone.killApp();
      await phone.loadServices();
    },
    toggleConnection() {
      isConnected = !isConnected;
      phone.setConnected(isConnected);
    },
    async signInAgain() {
      if (!isConnected) return;
      await (await phone.loadServices()).session.signOut();
      await phone.signIn(admin);
    },
  };

  for (const { action, incidentIndex, delayMs } of steps) {
    const department = (await phone.getAccount()).getDepartment(admin.member.departmentId);
    await actions[action](department, incidentIndex);
    await advanceTime(delayMs);
  }
  remainingFaults.length = 0;
  phone.setConnected(true);
  await advanceTime(20_000);

  const { mutations } = (await phone.getAccount()).syncQueue.store.getState();
  return { madeWrites, appliedWrites, mutations };
}

/** A save may be replaced, before it is sent, by a later save of the same report. */
function isReplaceable(write: string, laterWrites: string[]): boolean {
  const [kind, incidentIndex] = write.split(' ');
  return (
    kind === 'report' && laterWrites.some((later) => later.startsWith(`report ${incidentIndex}`))
  );
}

test('the server applies each write exactly once, in order, through faults and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
    async (steps, faults) => {
      const { madeWrites, appliedWrites, mutations } = await runScenario(steps, faults);

      const expectedWrites = madeWrites.filter(
        (write, index) =>
          appliedWrites.includes(write) || !isReplaceable(write, madeWrites.slice(index + 1)),
      );
      expect(appliedWrites).toEqual(expectedWrites);
      expect(mutations).toEqual([]);
    },
  );

  await fc.assert(property, PARAMETERS);
});

import { createMember } from '@dev/api-users';
import { throwFieldError, throwProblem } from '@test/fake-server/responses';
import {
  advanceTime,
  createAdminContext,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { getDateFromToday, recordSession } from '@test/training-records';
import { screen } from '@testing-library/react-native';

import { fetchTrainingSession, fetchTrainingSessions, updateTrainingSession } from '@/api/training';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { ISO_TRAINING_TARGETS } from '@/lib/training-forms';

test('the attendee picker lists a member who joined after the form opened', async () => {
  const { admin, phone } = await createAdminContext();
  await renderApp(phone, '/training/new');
  await createMember(admin, 'responder', { name: 'Jo Lindqvist' });

  await pressControl('Add');

  expect(await screen.findByRole('checkbox', { name: /Jo Lindqvist/ })).toBeOnTheScreen();
});

test('a session needs only a topic and its attendees', async () => {
  const { admin, phone } = await createAdminContext();
  await renderApp(phone, '/training/new');

  await fillField('Topic', 'Ice rescue');
  await pressControl('Add');
  await pressControl('Everyone', 'checkbox');
  await pressControl('Done (1)');
  await pressControl('Save session');

  expect((await fetchTrainingSessions(admin.client, {})).items).toMatchObject([
    {
      topic: 'Ice rescue',
      category: 'company',
      date: '2027-01-09',
      hours: 2,
      instructor: 'Test Admin',
      attendeeIds: [admin.member.id],
    },
  ]);
});

test('hours over 24 show a field error', async () => {
  await renderApp((await createAdminContext()).phone, '/training/new');

  await fillField('Hours', '24.5');
  await pressControl('Save session');

  expect(screen.getByText('Hours must be more than 0 and at most 24.')).toBeVisible();
});

test('an attendee that the server rejects shows a field error, and the input is kept', async () => {
  const { server, phone } = await createAdminContext();
  server.router.addRoute('post', '/training', () =>
    throwFieldError('attendeeIds', 'unknown_reference'),
  );
  await renderApp(phone, '/training/new');

  await fillField('Topic', 'Ice rescue');
  await pressControl('Save session');

  expect(screen.getByText(/is not in this department/)).toBeVisible();
  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Ice rescue');
});

test('saving again after a lost response gives one session with the latest input', async () => {
  const { server, admin, phone } = await createAdminContext();
  await renderApp(phone, '/training/new');
  await fillField('Topic', 'Ice rescue');
  server.loseNextResponse('post', /^\/training$/);
  await pressControl('Save session');

  await fillField('Hours', '3.5');
  await pressControl('Save session');

  expect((await fetchTrainingSessions(admin.client, {})).items).toMatchObject([{ hours: 3.5 }]);
});

test("saving again after a lost response keeps another member's attendee", async () => {
  const { server, admin, phone } = await createAdminContext();
  const { member } = await createMember(admin, 'responder');
  await renderApp(phone, '/training/new');
  await fillField('Topic', 'Ice rescue');
  server.loseNextResponse('post', /^\/training$/);
  await pressControl('Save session');
  const [{ id }] = (await fetchTrainingSessions(admin.client, {})).items;
  await updateTrainingSession(admin.client, id, { attendeeIds: [member.id] });

  await pressControl('Add');
  await pressControl(new RegExp(admin.member.name), 'checkbox');
  await pressControl(/^Done/);
  await pressControl('Save session');

  const { attendeeIds } = await fetchTrainingSession(admin.client, id);
  expect(attendeeIds.sort()).toEqual([admin.member.id, member.id].sort());
});

test('deleting again after a lost response returns to the updated list', async () => {
  const { server, admin, phone } = await createAdminContext();
  await recordSession(admin);
  await renderApp(phone, '/training');
  await pressControl(/Ground ladders/);
  await pressControl('More actions');
  await pressControl('Delete session');
  server.loseNextResponse('delete', /^\/training/);
  await pressControl('Delete session');

  await pressControl('Delete session');

  expect(await screen.findByText('No sessions yet')).toBeVisible();
});

test.each([
  [0, /^1 member loses 2 hours/],
  [1, /^“Ground ladders” is deleted/],
])('deleting a session %i days ahead warns only of credited hours', async (dayCount, expected) => {
  const { admin, phone } = await createAdminContext();
  const { id } = await recordSession(admin, {
    date: getDateFromToday(dayCount),
    attendeeIds: [admin.member.id],
  });
  await renderApp(phone, `/training/${id}`);

  await pressControl('More actions');
  await pressControl('Delete session');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a search without a match shows No results', async () => {
  const { admin, phone } = await createAdminContext();
  await recordSession(admin);
  await renderApp(phone, '/training');

  await fillField('Topic or instructor', 'pump');
  await advanceTime(500);

  expect(await screen.findByText('No results')).toBeVisible();
});

test('a responder sees their sessions without an attendee count or a create button', async () => {
  const { admin, phone } = await createTestDepartment();
  const responder = await createMember(admin, 'responder');
  await recordSession(admin, { attendeeIds: [admin.member.id, responder.member.id] });
  await phone.signIn(responder);

  await renderApp(phone, '/training');

  expect(await screen.findByText('Ground ladders')).toBeVisible();
  expect(screen.queryByLabelText(/attended/)).toBeNull();
  expect(screen.queryByText('New session')).toBeNull();
});

test('saving the targets sends only the edited ones', async () => {
  const { server, phone } = await createAdminContext();
  const bodies: unknown[] = [];
  server.router.addRoute('get', '/training/targets', () => ISO_TRAINING_TARGETS);
  server.router.addRoute('patch', '/training/targets', ({ body }) => {
    bodies.push(body);
    return ISO_TRAINING_TARGETS;
  });
  await renderApp(phone, '/training/targets');

  await fillField('Company', '96');
  await fillField('Hazmat', '');
  await pressControl('Save changes');

  expect(bodies).toEqual([{ company: 96, hazmat: 0 }]);
});

test('a refetch of the targets updates only the fields that were not edited', async () => {
  const { server, phone } = await createAdminContext();
  server.router.addRoute('get', '/training/targets', () => ISO_TRAINING_TARGETS);
  await renderApp(phone, '/training/targets');
  await fillField('Company', '96');
  phone.setConnected(false);
  await advanceTime(10_000);

  server.router.addRoute('get', '/training/targets', () => ({ ...ISO_TRAINING_TARGETS, ems: 8 }));
  phone.setConnected(true);

  expect(await screen.findByDisplayValue('8')).toBeVisible();
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('96');
});

test('a designation that fails to save reverts and shows the error', async () => {
  const { server, admin, phone } = await createAdminContext();
  server.router.addRoute('get', '/members/{id}/training-hours', ({ path }) => ({
    memberId: path.id,
    memberName: 'Test Admin',
    rank: '',
    year: 2027,
    isOfficer: false,
    isDriver: false,
    totalHours: 0,
    creditedHours: 0,
    targetHours: 0,
    categories: [],
  }));
  server.router.addRoute('patch', '/members/{id}/training-designations', () =>
    throwProblem(500, 'internal_error'),
  );
  await renderApp(phone, `/training/members/${admin.member.id}`);

  await pressControl(/Driver/, 'switch');

  expect(screen.getByText('The server ran into a problem. Try again.')).toBeVisible();
  expect(screen.getByRole('switch', { name: /Driver/ })).not.toBeChecked();
});

test('saving an unchanged session sends no update', async () => {
  const { server, admin, phone } = await createAdminContext();
  const { id } = await recordSession(admin);
  const handleUpdate = jest.fn();
  server.router.addRoute('patch', '/training/{id}', handleUpdate);
  await renderApp(phone, `/training/${id}/edit`);

  await pressControl('Save changes');

  expect(handleUpdate).not.toHaveBeenCalled();
  expect(screen.queryByText('Edit session')).toBeNull();
});

test('saving unchanged targets sends no update', async () => {
  const { server, phone } = await createAdminContext();
  const handleUpdate = jest.fn();
  server.router.addRoute('get', '/training/targets', () => ISO_TRAINING_TARGETS);
  server.router.addRoute('patch', '/training/targets', handleUpdate);
  await renderApp(phone, '/training/targets');

  await pressControl('Save changes');

  expect(handleUpdate).not.toHaveBeenCalled();
  expect(screen.queryByText('Yearly targets')).toBeNull();
});

/** Opens the form of a session that the admin attended, and then another phone adds a member. */
async function renderStaleSessionForm() {
  const { admin, phone } = await createAdminContext();
  const { member } = await createMember(admin, 'responder');
  const { id } = await recordSession(admin, { attendeeIds: [admin.member.id] });
  await renderApp(phone, `/training/${id}/edit`);
  await updateTrainingSession(admin.client, id, { attendeeIds: [admin.member.id, member.id] });
  const fetchAttendeeIds = async () => (await fetchTrainingSession(admin.client, id)).attendeeIds;
  return { addedMember: member, admin, fetchAttendeeIds };
}

async function toggleAttendee(name: string) {
  await pressControl('Edit');
  await pressControl(new RegExp(name), 'checkbox');
  await pressControl(/^Done/);
}

test.each([
  ['before', 0],
  ['after', POLL_INTERVAL_MS],
])('attendees saved %s a refetch keep a member added elsewhere', async (_, delayMs) => {
  const { addedMember, admin, fetchAttendeeIds } = await renderStaleSessionForm();
  await toggleAttendee(admin.member.name);
  await advanceTime(delayMs);

  await pressControl('Save changes');

  expect(await fetchAttendeeIds()).toEqual([addedMember.id]);
});

test('an attendee that a refetch added can be removed', async () => {
  const { addedMember, admin, fetchAttendeeIds } = await renderStaleSessionForm();
  await advanceTime(POLL_INTERVAL_MS);
  await toggleAttendee(addedMember.name);

  await pressControl('Save changes');

  expect(await fetchAttendeeIds()).toEqual([admin.member.id]);
});

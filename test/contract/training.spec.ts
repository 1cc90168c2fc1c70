import { createAdmin, createMember } from '@dev/api-users';

import {
  deleteTrainingSession,
  fetchTrainingSession,
  fetchTrainingSessions,
  updateTrainingSession,
} from '@/api/training';

import { recordSession } from '../training-records';
import { expect, test } from './fixtures';

for (const hours of [0, 24.01]) {
  test(`a session of ${hours} hours is a field error`, async ({ admin }) => {
    await expect(recordSession(admin, { hours })).rejects.toMatchObject({
      status: 422,
      fieldErrors: [{ field: 'hours' }],
    });
  });
}

test('an attendee from another department is a field error', async ({ server, admin }) => {
  const { member } = await createAdmin(server);

  await expect(recordSession(admin, { attendeeIds: [member.id] })).rejects.toMatchObject({
    fieldErrors: [{ field: 'attendeeIds', code: 'unknown_reference' }],
  });
});

test('a repeated id returns the stored session', async ({ admin }) => {
  const session = await recordSession(admin);

  expect(await recordSession(admin, { id: session.id, hours: 3 })).toEqual(session);
});

test('PATCH changes only the fields that it has', async ({ admin }) => {
  const session = await recordSession(admin, { attendeeIds: [admin.member.id] });

  expect(await updateTrainingSession(admin.client, session.id, { hours: 1.75 })).toEqual({
    ...session,
    hours: 1.75,
  });
});

test('a deleted session is not found', async ({ admin }) => {
  const { id } = await recordSession(admin);

  await deleteTrainingSession(admin.client, id);

  await expect(fetchTrainingSession(admin.client, id)).rejects.toMatchObject({ status: 404 });
});

test('a responder lists only their own attendance', async ({ admin }) => {
  const { client, member } = await createMember(admin, 'responder');
  await recordSession(admin, { attendeeIds: [admin.member.id] });
  const { id } = await recordSession(admin, { attendeeIds: [admin.member.id, member.id] });

  expect((await fetchTrainingSessions(client, {})).items).toMatchObject([
    { id, attendeeIds: [member.id] },
  ]);
});

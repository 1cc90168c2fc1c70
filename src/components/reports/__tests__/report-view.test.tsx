import { createMember } from '@dev/api-users';
import { throwProblem } from '@test/fake-server/responses';
import { openIncident } from '@test/records';
import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { addSubmittedReport, NARRATIVE } from '@test/report-records';
import { screen } from '@testing-library/react-native';

async function renderSubmittedReport(reader: 'admin' | 'author') {
  const { server, admin, phone } = await createTestDepartment();
  const author = await createMember(admin, 'responder');
  const incidentId = (await openIncident(admin)).id;
  const report = await addSubmittedReport(author, incidentId);
  await phone.signIn({ admin, author }[reader]);
  await renderApp(phone, `/incidents/${incidentId}/report`);
  await screen.findByText(NARRATIVE);
  return { server, phone, report };
}

test('the author can neither edit nor review a submitted report', async () => {
  await renderSubmittedReport('author');

  expect(screen.queryByLabelText('Narrative')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('Approve is disabled while the incident is open', async () => {
  await renderSubmittedReport('admin');

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a return does not leave the reviewer in the editor of the report', async () => {
  const { server, report } = await renderSubmittedReport('admin');
  server.router.addRoute('post', '/reports/{id}/return', () => ({ ...report, status: 'returned' }));
  await pressControl('Return');
  await fillField('What needs to change?', 'Add the times.');

  await pressControl('Return to author');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(screen.queryByLabelText('Narrative')).toBeNull();
});

test('a return that the server refuses keeps the comment', async () => {
  const { server } = await renderSubmittedReport('admin');
  server.router.addRoute('post', '/reports/{id}/return', () =>
    throwProblem(409, 'version_conflict'),
  );
  await pressControl('Return');
  await fillField('What needs to change?', 'Add the times.');

  await pressControl('Return to author');

  expect(screen.getByText('Updated elsewhere — reload')).toBeVisible();
  expect(screen.getByLabelText('What needs to change?')).toHaveDisplayValue('Add the times.');
});

test('printing offline says that it needs a connection', async () => {
  const { phone } = await renderSubmittedReport('author');
  phone.setConnected(false);

  await pressControl('Print or share');
  await pressControl('Create PDF');

  expect(screen.getByText(/Printing needs a connection/)).toBeVisible();
});

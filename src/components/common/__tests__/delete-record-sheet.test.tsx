import { throwProblem } from '@test/fake-server/responses';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { recordSession } from '@test/training-records';
import { fireEvent, screen } from '@testing-library/react-native';

const RESPONSE_DELAY_MS = 5000;

/** Confirms a deletion, and dismisses its sheet before `respond` runs. */
async function dismissPendingDeletion(respond: () => void) {
  const { server, admin, phone } = await createTestDepartment();
  await recordSession(admin);
  server.router.addRoute('delete', '/training/{id}', () =>
    new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS)).then(respond),
  );
  await phone.signIn(admin);
  await renderApp(phone, '/training');
  await pressControl(/Ground ladders/);
  await pressControl('More actions');
  await pressControl('Delete session');
  await pressControl('Delete session');
  fireEvent(screen.getByLabelText('Delete this session?'), 'accessibilityEscape');
}

test('a deletion that ends after its screen was left closes no other screen', async () => {
  await dismissPendingDeletion(() => {});
  await pressControl('Back');

  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByRole('tab', { name: 'Sessions' })).toBeVisible();
});

test('a deletion that fails after its sheet was dismissed shows the error', async () => {
  await dismissPendingDeletion(() => throwProblem(500, 'internal_error'));

  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.queryByRole('button', { name: 'Delete session' })).toBeNull();
  expect(screen.getByText('The server ran into a problem. Try again.')).toBeVisible();
});

import { buildPage } from '@test/fake-server/responses';
import { advanceTime, createTestDepartment, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';

const OTHER_DRAFT = {
  id: 'report-1',
  incidentId: 'incident-1',
  incidentNumber: '2026-0412',
  incidentType: 'fire',
  incidentAddress: '418 Alder Street',
  incidentOpenedAt: '2026-12-20T08:00:00Z',
  authorId: 'member-1',
  authorName: 'Gus Pellerin',
  status: 'draft',
  reviewComment: null,
  isAmendment: false,
  submittedAt: null,
  updatedAt: '2026-12-20T10:00:00Z',
} as const;

/** Returns the server's list of other members' drafts, which is its only list with a row. */
async function renderWithOtherDraft() {
  const { admin, phone, server } = await createTestDepartment();
  const drafts = [OTHER_DRAFT];
  server.router.addRoute('get', '/reports/other-drafts', () => buildPage(drafts));
  server.router.addRoute('get', '/reports/counts', () => ({
    awaitingReviewCount: 0,
    draftCount: 0,
    unreportedIncidentCount: 0,
    otherDraftCount: drafts.length,
  }));
  await phone.signIn(admin);
  await renderApp(phone, '/reports');
  await advanceTime(POLL_INTERVAL_MS);
  return drafts;
}

test("an admin with no other work opens at another member's draft, with its author", async () => {
  await renderWithOtherDraft();

  expect(await screen.findByText('Gus Pellerin · 20 days ago')).toBeVisible();
});

test('a list stays selected when its last row is removed', async () => {
  const drafts = await renderWithOtherDraft();

  drafts.pop();
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(screen.getByRole('tab', { name: 'Others' })).toBeSelected();
});

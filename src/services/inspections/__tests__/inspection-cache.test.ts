import { QueryClient } from '@tanstack/react-query';
import { buildPage } from '@test/fake-server/responses';

import { cacheInspection, inspectionKeys } from '../inspection-cache';

test("a stored follow-up closes the row in a station's cached list, and adds none", () => {
  const queryClient = new QueryClient();
  const queryKey = inspectionKeys.followUps('station-1');
  const previous = { id: 'first', followUpDate: '2027-01-04', followUpStatus: 'overdue' };
  queryClient.setQueryData(queryKey, { pages: [buildPage([previous])], pageParams: [null] });

  cacheInspection(queryClient, { id: 'second', previousInspectionId: previous.id });

  expect(queryClient.getQueryData(queryKey).pages[0].items).toMatchObject([
    { id: previous.id, followUpStatus: 'closed' },
  ]);
});

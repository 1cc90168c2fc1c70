import { addApparatus } from '@test/apparatus-records';
import { createApparatusDepartment } from '@test/apparatus-stubs';
import { openIncident } from '@test/records';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { assignApparatus, removeApparatus } from '@/api/apparatus';

test("a new report selects the incident's removed E1 and not the new E1", async () => {
  const { admin, phone, apparatus } = await createApparatusDepartment();
  const incident = await openIncident(admin);
  await assignApparatus(admin.client, incident.id, apparatus.id);
  await removeApparatus(admin.client, apparatus.id);
  await addApparatus(admin);
  await phone.signIn(admin);

  await renderApp(phone, `/incidents/${incident.id}/report`);

  expect(await screen.findByRole('checkbox', { name: 'E1 (removed)' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'E1' })).not.toBeChecked();
});

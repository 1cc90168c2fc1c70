import { addInspection, addOccupancy } from '@test/occupancy-records';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

const REQUEST_DELAY_MS = 3000;

async function startPrinting() {
  const { server, admin, phone } = await createTestDepartment();
  const inspection = await addInspection(admin, (await addOccupancy(admin)).id);
  server.router.addRoute('get', '/inspections/{id}/print', () => '<p>Notice</p>');
  await phone.signIn(admin);
  await renderApp(phone, `/inspections/${inspection.id}`);
  server.delayRequests(REQUEST_DELAY_MS);
  await pressControl('Print notice');
  return { phone, inspection };
}

test('the share sheet opens once the page has loaded', async () => {
  const { phone } = await startPrinting();

  await advanceTime(REQUEST_DELAY_MS);

  expect(phone.printing.sharePdf).toHaveBeenCalledTimes(1);
});

test('the share sheet does not cover a screen that opened during the request', async () => {
  const { phone, inspection } = await startPrinting();

  act(() => router.push(`/occupancies/${inspection.occupancyId}`));
  await advanceTime(REQUEST_DELAY_MS);

  expect(phone.printing.sharePdf).not.toHaveBeenCalled();
});

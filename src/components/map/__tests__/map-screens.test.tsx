import { createMember } from '@dev/api-users';
import { openIncident, setStatus } from '@test/records';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createPing } from '@/api/pings';
import { HOUR_MS, MINUTE_MS } from '@/lib/instants';

const COORDINATES = { lat: 44.5236, lng: -89.5746 };
const INCIDENT_PIN = 'Incident at 418 Alder Street';
const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

async function createMapContext(coordinates: object = COORDINATES) {
  const { server, admin, phone } = await createTestDepartment();
  const responder = await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  const openedAt = new Date(Date.now() - 10 * MINUTE_MS).toISOString();
  const { id } = await openIncident(admin, { ...coordinates, openedAt });
  await setStatus(responder, id, 'responding');
  await phone.signIn(admin);
  const sendPing = (overrides = {}) =>
    createPing(responder.client, id, { lat: 44.5381, lng: -89.5746, accuracyM: 10, ...overrides });
  return { server, admin, responder, phone, id, mapUrl: `/incidents/${id}/map`, sendPing };
}

const getMapView = () => screen.getByLabelText('Map view');

test('the Dispatch Map shows the counts, the pins and the distance', async () => {
  const { admin, phone, id, mapUrl, sendPing } = await createMapContext();
  await setStatus(admin, id, 'cleared');
  await sendPing({ ageMs: 8000 });

  await renderApp(phone, mapUrl);

  for (const label of [
    '1 Responding',
    '0 On Scene',
    '1 Cleared',
    INCIDENT_PIN,
    'Jo Lindqvist, updated 8 s ago',
  ])
    expect(screen.getByLabelText(label)).toBeVisible();
  expect(screen.getByText('1.0 mi away')).toBeVisible();
});

test("a responder's pin is labeled with the abbreviated name and the age", async () => {
  const { phone, mapUrl, sendPing } = await createMapContext();
  await sendPing({ ageMs: 8000 });

  await renderApp(phone, mapUrl);

  expect(screen.getByLabelText(/^Jo Lindqvist, updated/)).toHaveTextContent('JLJ. Lindqvist · 8 s');
});

test('a three-minute-old position is stale on the pin and in the list', async () => {
  const { phone, mapUrl, sendPing } = await createMapContext();
  await sendPing({ ageMs: 3 * MINUTE_MS });

  await renderApp(phone, mapUrl);

  expect(screen.getByLabelText('Jo Lindqvist, last seen 3 min ago')).toBeVisible();
  expect(screen.getByText('Last seen 1.0 mi away')).toBeVisible();
  expect(screen.getByText('3 min ago')).toBeVisible();
});

test('a pin becomes stale after 2 minutes while the dispatcher is offline', async () => {
  const { phone, mapUrl, sendPing } = await createMapContext();
  await sendPing({ ageMs: 115_000 });
  await renderApp(phone, mapUrl);
  expect(screen.getByLabelText('Jo Lindqvist, updated 1 min ago')).toBeVisible();

  phone.setConnected(false);
  await advanceTime(11_000);

  expect(screen.getByLabelText('Jo Lindqvist, last seen 2 min ago')).toBeVisible();
});

test("a pin's age follows the server's clock", async () => {
  const { server, phone, mapUrl, sendPing } = await createMapContext();
  await sendPing();
  const date = new Date(Date.now() + 5000).toUTCString();
  server.interceptor = async (_request, forwardRequest) => {
    const response = await forwardRequest();
    return { ...response, headers: { ...response.headers, date } };
  };
  jest.setSystemTime(Date.now() + HOUR_MS);

  await renderApp(phone, mapUrl);

  expect(screen.getByLabelText(/^Jo Lindqvist, updated \d s ago$/)).toBeVisible();
});

test('an accuracy over 200 m shows as approximate', async () => {
  const { phone, mapUrl, sendPing } = await createMapContext();
  await sendPing({ accuracyM: 201 });

  await renderApp(phone, mapUrl);

  expect(screen.getByText('Approximate')).toBeVisible();
});

test('the camera fits the pins until the user moves it, and again after Recenter', async () => {
  const { phone, mapUrl, sendPing } = await createMapContext();
  await sendPing();
  await renderApp(phone, mapUrl);

  fireEvent(getMapView(), 'userMove');
  await advanceTime(10_000);
  expect(getMapView().props.camera).toBeNull();

  await pressControl('Recenter the map');
  expect(getMapView().props.camera.lat).toBeCloseTo(44.5308, 3);
});

test('without a token the responder list is shown', async () => {
  const { phone, mapUrl, sendPing } = await createMapContext();
  await sendPing();
  phone.map.isConfigured = false;

  await renderApp(phone, mapUrl);

  expect(screen.queryByLabelText('Map view')).toBeNull();
  expect(screen.getByText('1.0 mi away')).toBeVisible();
});

async function renderMapWithLoadError() {
  const { phone, mapUrl } = await createMapContext();
  await renderApp(phone, mapUrl);
  fireEvent(getMapView(), 'loadError');
  await advanceTime();
  return phone;
}

test('failed tiles show the responder list', async () => {
  await renderMapWithLoadError();

  expect(screen.getByText('Map unavailable')).toBeVisible();
  expect(screen.getByText('Jo Lindqvist')).toBeVisible();
});

test('failed tiles keep the session', async () => {
  const phone = await renderMapWithLoadError();

  await expect(phone.getAccount()).resolves.toBeDefined();
});

test('an incident without coordinates has no pin', async () => {
  const { phone, mapUrl } = await createMapContext({});

  await renderApp(phone, mapUrl);

  expect(screen.getByText('This incident has no pin')).toBeVisible();
  expect(screen.queryByLabelText(INCIDENT_PIN)).toBeNull();
});

test.each([
  ['admin', 1],
  ['responder', 0],
])('the Map tab shows the role %s %i responder pin(s)', async (role, expectedCount) => {
  const context = await createMapContext();
  await context.sendPing();
  await context.phone.signIn(context[role]);

  await renderApp(context.phone, '/map');

  expect(screen.getByLabelText(INCIDENT_PIN)).toBeVisible();
  expect(screen.getByLabelText('1 Responding')).toBeVisible();
  expect(screen.queryAllByLabelText(/^Jo Lindqvist, updated/)).toHaveLength(expectedCount);
});

test.each([
  [390, 844, 1],
  [320, 568, 0],
  [667, 375, 0],
])(
  'at %i by %i pt the Map tab gives each pin %i label(s)',
  async (width, height, expectedCount) => {
    const { phone, sendPing } = await createMapContext();
    await sendPing();
    Dimensions.set({ window: { ...DEFAULT_WINDOW, width, height, fontScale: 1 } });

    await renderApp(phone, '/map');

    const map = within(getMapView());
    expect(map.getByText('JL')).toBeVisible();
    expect(map.queryAllByText('J. Lindqvist')).toHaveLength(expectedCount);
    expect(map.queryAllByText('418 Alder Street')).toHaveLength(expectedCount);
  },
);

test("the pin in an incident's map preview opens the Dispatch Map", async () => {
  const { phone, id, mapUrl } = await createMapContext();
  await renderApp(phone, `/incidents/${id}`);

  await pressControl(INCIDENT_PIN);

  expect(screen).toHavePathname(mapUrl);
});

test("Directions passes the address to the phone's maps app", async () => {
  const { phone, id } = await createMapContext();
  await renderApp(phone, `/incidents/${id}`);

  await pressControl('Directions');

  expect(phone.map.openMapsApp).toHaveBeenCalledWith('418 Alder Street', COORDINATES);
});

test("the phone's position fills in the coordinates of a new incident", async () => {
  const { phone } = await createMapContext();
  await renderApp(phone, '/incidents/new');

  await pressControl('My position');

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('44.53000, -89.58000');
});

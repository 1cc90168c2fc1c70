import { createAdmin } from '@dev/api-users';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { Role } from 'react-native';

import { AppProviders } from '@/components/shell/app-providers';

import { FakePhone } from './fake-phone';
import { FakeServer } from './fake-server';

/** Creates a fake server with one department, and a phone on which nobody is signed in. */
export async function createTestDepartment() {
  const server = new FakeServer();
  return { server, admin: await createAdmin(server), phone: new FakePhone(server) };
}

/** Creates a test department whose admin is signed in on the phone. */
export async function createAdminContext() {
  const context = await createTestDepartment();
  return { ...context, account: await context.phone.signIn(context.admin) };
}

/** Runs the timers that are due within `durationMs`, and the requests that they start. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, with its real routes and services. */
export async function renderApp(phone: FakePhone, initialUrl = '/') {
  const { adapters } = phone;
  const view = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  await advanceTime();
  await advanceTime();
  return view;
}

export async function restartApp(phone: FakePhone, initialUrl = '/') {
  phone.killApp();
  screen.unmount();
  return renderApp(phone, initialUrl);
}

/** Presses the control with this name. Of several, it takes the last, which is the one on top. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Opens a date field and picks `value`, an ISO 8601 date or instant. */
export async function pickDate(label: string, value: string) {
  await pressControl(new RegExp(`^${label},`));
  await fillField('Date picker', value);
}

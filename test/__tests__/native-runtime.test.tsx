/** Renders screens with NativeWind's native runtime, which the preview and other tests never run. */

import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { StyleSheet as InteropStyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

import { createIncident } from '@/api/incidents';
import { THEME_COLORS } from '@/lib/theme';

let compiledRules;

beforeAll(() => {
  const css = execSync('npx tailwindcss --input src/global.css --no-autoprefixer', {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  });
  const compiled = cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
  compiledRules = compiled.rules;
  InteropStyleSheet.registerCompiled(compiled);
  jest.requireActual('react-native-css-interop/dist/runtime/components');
  // Hermes has none.
  delete Intl.PluralRules;
});

afterEach(() => jest.restoreAllMocks());

async function openRoute(route: string) {
  const { phone, admin } = await createTestDepartment();
  const incident = await createIncident(admin.client, {
    type: 'fire',
    address: '418 Alder Street',
  });
  await phone.signIn(admin);
  await renderApp(phone, route.replace('{id}', incident.id));
  await advanceTime();
  return { phone, incident };
}

test('every class in a className has a native equivalent', () => {
  const classNames = readdirSync('src/components', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.includes('__tests__'))
    .flatMap((path) => [
      ...readFileSync(`src/components/${path}`, 'utf8').matchAll(
        /[cC]lassName=(?:"|\{cn\(\s*')([^"']+)/g,
      ),
    ])
    .flatMap(([, classList]) => classList.split(' '));

  const unsupported = classNames.filter(
    (name) => !compiledRules[name] || compiledRules[name].warnings?.length,
  );

  expect(classNames).toContain('flex-row');
  expect([...new Set(unsupported)]).toEqual([]);
});

test('theme colors resolve, and follow a change of theme', async () => {
  const { phone } = await openRoute('/');
  const getTitleStyle = () => StyleSheet.flatten(screen.getByText('Test Fire').props.style);
  expect(getTitleStyle()).toMatchObject({ color: THEME_COLORS.light.foreground, fontSize: 18 });

  const { preferences } = await phone.loadServices();
  act(() => preferences.setState({ theme: 'dark' }));

  expect(getTitleStyle()).toMatchObject({ color: THEME_COLORS.dark.foreground });
});

test('a style prop overrides the color of a class', async () => {
  await openRoute('/');

  expect(screen.getByText('New incident')).toHaveStyle({ color: THEME_COLORS.light['on-fill'] });
});

test('a plural is chosen without Intl.PluralRules', async () => {
  await openRoute('/');

  expect(screen.getByText('1 call in progress')).toBeVisible();
});

test("a text input's alignment class becomes its prop", async () => {
  await openRoute('/departments/join');

  expect(screen.getByLabelText('Invite code')).toHaveProp('textAlign', 'center');
});

// NativeWind logs each view that it remounts, and loses the state of, for a class added later.
test('no class change remounts a view during status changes and report validation', async () => {
  const log = jest.spyOn(console, 'log');
  const { incident } = await openRoute('/incidents/{id}');

  for (const state of ['Responding', 'On Scene', 'Cleared']) await pressControl(state);
  act(() => router.push(`/incidents/${incident.id}/report`));
  await pressControl('Submit');

  expect(screen.getByText(/at least 20 characters/)).toBeVisible();
  expect(log).not.toHaveBeenCalled();
});

function listTextOutsideTextElements(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listTextOutsideTextElements);
}

// A browser draws such text, and React Native reports an error.
test.each(['/', '/map', '/incidents/{id}', '/incidents/{id}/report'])(
  '%s has no text outside a Text element',
  async (route) => {
    await openRoute(route);

    expect([screen.toJSON()].flat().flatMap(listTextOutsideTextElements)).toEqual([]);
  },
);

/** Generates the native projects in a temporary directory, and checks what they request. */

import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runScript } from '@dev/scripts/run-script';

import { checkAndroidProject } from './android';
import { checkIosProject } from './ios';

const PREBUILD_INPUTS = ['package.json', 'plugins'];

/** Resizing the icons would take most of the time. */
function omitImagePaths(_key: string, value: unknown) {
  return typeof value === 'string' && value.endsWith('.png') ? undefined : value;
}

function generateProjects(directory: string) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(directory, input), { recursive: true });
  }
  const config: unknown = JSON.parse(readFileSync('app.json', 'utf8'), omitImagePaths);
  writeFileSync(path.join(directory, 'app.json'), JSON.stringify(config));
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

runScript(async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'watchdesk-prebuild-'));
  try {
    generateProjects(directory);
    await checkAndroidProject(directory);
    checkIosProject(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
});

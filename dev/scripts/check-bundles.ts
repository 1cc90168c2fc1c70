/** Checks the bundles that `expo export --source-maps` wrote to dist/. */

import { readFileSync, statSync } from 'node:fs';

import { runScript } from './run-script';

const TOOLING_PATH = /^\/(bench|checks|dev|e2e|test)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

runScript(async () => {
  const { fileMetadata } = readJson<ExportMetadata>('dist/metadata.json');

  for (const platform of ['ios', 'android'] as const) {
    const bundlePath = `dist/${fileMetadata[platform].bundle}`;
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    if (!sources.includes('/src/root.tsx')) {
      throw new Error(
        `${bundlePath}.map does not list /src/root.tsx, so its paths cannot be checked`,
      );
    }

    const forbiddenSources = sources.filter((source) => TOOLING_PATH.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
    console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none of them tooling`);
  }
});

import { readdirSync } from 'node:fs';

/** Returns the routes of the screens under `directory`, without groups and `index`. */
export function listRoutes(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|\+native-intent/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
}

import { spawnSync } from 'node:child_process';

test('schema.ts matches server/openapi.json (run `npm run generate:api` to update it)', () => {
  const { status } = spawnSync('npm run generate:types -- --check', { shell: true });

  expect(status).toBe(0);
});

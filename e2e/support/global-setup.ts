import { createDatabase, dropDatabase, getDatabaseUrl } from '@dev/scripts/database';
import { startLocalStack } from '@dev/scripts/local-stack';

/** Starts the local stack on a database of its own, and returns the teardown. */
export default async function startTestStack() {
  const databaseUrl = getDatabaseUrl(`_e2e_${process.pid}`);
  await createDatabase(databaseUrl);
  const stack = await startLocalStack({ databaseUrl });

  process.env.E2E_DATABASE_URL = databaseUrl.href;
  process.env.E2E_SERVER_URL = stack.serverUrl;
  process.env.E2E_PREVIEW_URL = stack.previewUrl;
  process.env.E2E_MAIL_URL = stack.mailUrl;

  return async () => {
    await stack.stop();
    await dropDatabase(databaseUrl);
  };
}

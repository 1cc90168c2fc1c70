import type { Caller } from './caller';
import { defineTable } from './database';
import { throwFieldError } from './responses';
import type { FakeRouter } from './router';

const MEDIA = defineTable<{ id: string; content: ArrayBuffer }>();

/** Rejects a record whose `field` refers to a key that was never uploaded. */
export function requireMediaKeys(caller: Caller, field: string, keys: readonly string[] = []) {
  if (keys.some((key) => !caller.getTable(MEDIA).findRow(key))) {
    throwFieldError(field, 'unknown_reference');
  }
}

export function addMediaRoutes(router: FakeRouter) {
  router.addRoute('post', '/media', async ({ body }, caller) => {
    const table = caller.getTable(MEDIA);
    const key = String(body.get('key'));
    const content = await (body.get('file') as Blob).arrayBuffer();
    if (!table.findRow(key)) table.insertRow({ id: key, content });
    return { key };
  });

  router.addRoute(
    'get',
    '/media/{key}',
    ({ path }, caller) => caller.getTable(MEDIA).getRow(path.key).content,
  );
}

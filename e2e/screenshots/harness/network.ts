import { unpooledHttpAdapter } from '@dev/http-adapter';
import type { Page, Route } from '@playwright/test';
import axios from 'axios';

import type { ErrorCode } from '@/api/schema';

import type { RequestOutcome, SceneOptions } from './scene';

function sendProblem(route: Route, status: number, code: ErrorCode) {
  return route.fulfill({
    status,
    contentType: 'application/problem+json',
    json: { status, code, title: code, detail: code, errors: [] },
  });
}

export const ROUTE_HANDLERS: Record<RequestOutcome, (route: Route) => Promise<void>> = {
  served: (route) => route.continue(),
  pending: async () => {},
  aborted: (route) => route.abort(),
  error: (route) => sendProblem(route, 500, 'internal_error'),
  rejected: (route) => sendProblem(route, 409, 'incident_closed'),
  invalid: (route) => sendProblem(route, 422, 'validation_failed'),
  conflict: (route) => sendProblem(route, 409, 'version_conflict'),
};

async function sendRevivedResponse(route: Route, reviver: SceneOptions['reviveResponse']) {
  const response = await axios.get<Buffer>(route.request().url(), {
    adapter: unpooledHttpAdapter,
    headers: route.request().headers(),
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  const isJson = response.status === 200 && response.headers['content-type'] === 'application/json';
  const body = isJson ? JSON.stringify(JSON.parse(String(response.data), reviver)) : response.data;
  await route.fulfill({
    status: response.status,
    headers: {
      ...(response.headers as Record<string, string>),
      'content-length': String(Buffer.byteLength(body)),
    },
    body,
  });
}

/** Gives API requests the scene's outcomes. Returns a function that counts those being served. */
export async function interceptRequests(page: Page, scene: SceneOptions) {
  const { reads = 'served', writes = 'pending', reviveResponse } = scene;
  const activeRequests = new Set<unknown>();
  // After an aborted write, a served read would put the app back online.
  let isDisconnected = false;
  page.removeAllListeners('requestfinished');
  page.removeAllListeners('requestfailed');
  page.on('requestfinished', (request) => activeRequests.delete(request));
  page.on('requestfailed', (request) => activeRequests.delete(request));

  await page.route(`${process.env.E2E_SERVER_URL}/**`, (route, request) => {
    const isRead = request.method() === 'GET';
    const readOutcome = 'x-department-id' in request.headers() ? reads : 'served';
    isDisconnected ||= !isRead && writes === 'aborted';
    const connectedOutcome = isRead ? readOutcome : writes;
    const outcome = isDisconnected ? 'aborted' : connectedOutcome;
    // The app may have aborted the request before this handler ran.
    if (outcome !== 'pending' && !request.failure()) activeRequests.add(request);
    return isRead && outcome === 'served' && reviveResponse
      ? sendRevivedResponse(route, reviveResponse)
      : ROUTE_HANDLERS[outcome](route);
  });
  return () => activeRequests.size;
}

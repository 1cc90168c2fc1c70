/** The limits on repeated requests. */

import { type ApiMember, type ApiUser, createUser } from '@dev/api-users';

import type { LimitCase } from './cases';
import { buildBody, JSON_TYPE, sendRequest, type TimedResponse } from './requests';

const MAX_PER_ACCOUNT = 10;
const MAX_PER_IP_ADDRESS = 500;
const MAX_INVITES = 2000;
const EXCESS_ATTEMPT_COUNT = 100;

interface Attempt {
  name: string;
  route: string;
  /** The status of an attempt within the limit. */
  status: number;
  buildFields: (email: string) => object;
}

const ATTEMPTS: Attempt[] = [
  {
    name: 'failed sign-ins',
    route: '/auth/login',
    status: 401,
    buildFields: (email) => ({ email, password: 'incorrect' }),
  },
  {
    name: 'magic-link requests',
    route: '/auth/magic',
    status: 202,
    buildFields: (email) => ({ email }),
  },
  {
    name: 'unknown invite codes',
    route: '/invites/redeem',
    status: 404,
    buildFields: () => ({ code: 'AAAA2222' }),
  },
];

const INVITE: Attempt = {
  name: 'invites',
  route: '/invites',
  status: 201,
  buildFields: () => ({ email: 'ann@example.org', role: 'responder' }),
};

/** The check's server trusts `X-Forwarded-For`, so that each case has its own counter. */
function sendAttempt(
  attempt: Attempt,
  user: ApiUser,
  forwardedFor: string,
): Promise<TimedResponse> {
  const json = JSON.stringify(attempt.buildFields(user.session.user.email));
  const body = buildBody(JSON_TYPE, [Buffer.from(json)], 'declared length');
  body.headers['X-Forwarded-For'] = forwardedFor;
  return sendRequest(user, attempt.route, body);
}

let nextHostNumber = 1;

/** Reaches the limit, with a new user after each `attemptsPerUser`, and then exceeds it. */
function buildCase(attempt: Attempt, maxCount: number, attemptsPerUser: number): LimitCase {
  const forwardedFor = `192.0.2.${nextHostNumber++}`;
  async function exceedLimit(admin: ApiMember) {
    let user: ApiUser = admin;
    for (let count = 1; count < maxCount + EXCESS_ATTEMPT_COUNT; count++) {
      const { status } = await sendAttempt(attempt, user, forwardedFor);
      const expectedStatus = count > maxCount ? 429 : attempt.status;
      if (status !== expectedStatus) {
        throw new Error(`attempt ${count} must answer ${expectedStatus}, received ${status}`);
      }
      if (count % attemptsPerUser === 0) user = await createUser(admin.server);
    }
    return sendAttempt(attempt, user, forwardedFor);
  }
  return {
    name: `${maxCount} ${attempt.name}, and ${EXCESS_ATTEMPT_COUNT} more`,
    expected: { status: 429, text: `the limit is ${maxCount} ${attempt.name}` },
    sendRequest: exceedLimit,
  };
}

export const RATE_CASES = [
  ...ATTEMPTS.flatMap((attempt) => [
    buildCase(attempt, MAX_PER_ACCOUNT, Infinity),
    buildCase(attempt, MAX_PER_IP_ADDRESS, MAX_PER_ACCOUNT),
  ]),
  buildCase(INVITE, MAX_INVITES, Infinity),
];

import { createAdmin, createSessionClient, createUser } from '@dev/api-users';
import { unpooledHttpAdapter } from '@dev/http-adapter';
import { DEMO_LOGINS, DEMO_PASSWORD } from '@dev/seed/logins';
import { test } from '@playwright/test';

import { createAuthApi } from '@/api/auth';
import { fetchMemberships } from '@/api/departments';
import type { Session } from '@/api/schema';
import { MINUTE_MS } from '@/lib/instants';

import type { SceneUser } from './scene';

/** Shorter than an access token's life: a refresh in one scene would end the next one's session. */
const LOGIN_MAX_AGE_MS = 10 * MINUTE_MS;

type SignedInUser = Exclude<SceneUser, 'signed_out'>;
type Login = Awaited<ReturnType<typeof createLogin>>;

const loginsByUser = new Map<SignedInUser, Login>();
let accountCount = 0;

const getServer = () => ({
  serverUrl: process.env.E2E_SERVER_URL!,
  httpAdapter: unpooledHttpAdapter,
});

/** Returns a readable address that is unique among the workers of one run. */
function allocateEmail(): string {
  return `noel.abbott${100 * (test.info().workerIndex + 1) + accountCount++}@example.org`;
}

async function createSession(user: SignedInUser): Promise<Session> {
  const account = { name: 'Noel Abbott', email: allocateEmail() };
  if (user === 'new_user') return (await createUser(getServer(), account)).session;
  if (user === 'new_admin') {
    return (await createAdmin(getServer(), { name: 'Cedar Gap Fire' }, account)).session;
  }
  return createAuthApi(getServer()).signIn({ email: DEMO_LOGINS[user], password: DEMO_PASSWORD });
}

async function createLogin(user: SignedInUser) {
  const session = await createSession(user);
  const [membership] = await fetchMemberships(createSessionClient(getServer(), session));
  const client = createSessionClient(getServer(), session, membership?.department.id);
  return { session, membership, client, expiresAt: Date.now() + LOGIN_MAX_AGE_MS };
}

export async function getLogin(user: SignedInUser): Promise<Login> {
  const cached = loginsByUser.get(user);
  const login = cached && cached.expiresAt > Date.now() ? cached : await createLogin(user);
  loginsByUser.set(user, login);
  return login;
}

import { randomUUID } from 'node:crypto';

import type { AuthApi } from '@/api/auth';
import type { Session, SignInRequest, SignUpRequest, User } from '@/api/schema';
import { ApiError } from '@/lib/errors';

/** Accounts and sessions in memory. */
export class FakeAuthApi implements AuthApi {
  private readonly accountsByEmail = new Map<string, { user: User; password?: string }>();
  /** The tokens that a real server would mail. */
  readonly emailsByLinkToken = new Map<string, string>();
  private sessions: Session[] = [];

  async signUp({ email, password, name }: SignUpRequest) {
    const user = buildUser(normalizeEmail(email), name);
    if (this.accountsByEmail.has(user.email)) {
      throw new ApiError({
        status: 409,
        code: 'email_taken',
        detail: `email (${user.email}) already has an account`,
      });
    }
    this.accountsByEmail.set(user.email, { user, password });
    return this.createSession(user);
  }

  async signIn({ email, password }: SignInRequest) {
    const account = this.accountsByEmail.get(normalizeEmail(email));
    if (!account || account.password !== password) {
      throw new ApiError({
        status: 401,
        code: 'invalid_credentials',
        detail: 'email and password match no account',
      });
    }
    return this.createSession(account.user);
  }

  async requestMagicLink(email: string) {
    this.emailsByLinkToken.set(randomUUID(), normalizeEmail(email));
  }

  async redeemMagicLink(token: string) {
    const email = this.emailsByLinkToken.get(token);
    if (!email) {
      throw new ApiError({ status: 401, code: 'invalid_link', detail: 'token is unknown or used' });
    }
    this.emailsByLinkToken.delete(token);

    const storedUser = this.accountsByEmail.get(email)?.user;
    if (storedUser?.emailVerified) return this.createSession(storedUser);

    const user = {
      ...(storedUser ?? buildUser(email, email)),
      emailVerified: true,
      hasPassword: false,
      currentPasswordRequired: false,
      nameRequired: storedUser === undefined,
      newPasswordRequired: storedUser !== undefined,
    };
    this.accountsByEmail.set(email, { user });
    this.sessions = this.sessions.filter((session) => session.user.id !== user.id);
    return this.createSession(user);
  }

  async refreshSession(refreshToken: string) {
    const session = this.getSession('refreshToken', refreshToken);
    session.accessToken = randomUUID();
    return { ...session };
  }

  async revokeSession({ refreshToken }: Session) {
    this.sessions = this.sessions.filter((session) => session.refreshToken !== refreshToken);
  }

  getSession(tokenName: 'accessToken' | 'refreshToken', token: string): Session {
    const session = this.sessions.find((other) => other[tokenName] === token);
    if (session) return session;
    throw new ApiError({
      status: 401,
      code: 'unauthenticated',
      detail: `${tokenName} is invalid or expired`,
    });
  }

  expireAccessTokens() {
    for (const session of this.sessions) session.accessToken = randomUUID();
  }

  private createSession(user: User): Session {
    const session = { user, accessToken: randomUUID(), refreshToken: randomUUID() };
    this.sessions.push(session);
    return { ...session };
  }
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function buildUser(email: string, name: string): User {
  return {
    id: randomUUID(),
    email,
    name,
    emailVerified: false,
    hasPassword: true,
    currentPasswordRequired: true,
    nameRequired: false,
    newPasswordRequired: false,
  };
}

import { type ApiClientOptions, createApiClient } from './client';
import type { Session, SignInRequest, SignUpRequest } from './schema';

export interface AuthApi {
  signUp: (request: SignUpRequest) => Promise<Session>;
  signIn: (request: SignInRequest) => Promise<Session>;
  requestMagicLink: (email: string) => Promise<void>;
  redeemMagicLink: (token: string) => Promise<Session>;
  refreshSession: (refreshToken: string) => Promise<Session>;
  revokeSession: (session: Session) => Promise<void>;
}

export function createAuthApi(options: ApiClientOptions): AuthApi {
  const client = createApiClient(options);
  const refreshSession = (refreshToken: string) =>
    client.request('post', '/auth/refresh', { body: { refreshToken } });

  return {
    signUp: (body) => client.request('post', '/auth/signup', { body }),
    signIn: (body) => client.request('post', '/auth/login', { body }),
    requestMagicLink: (email) => client.request('post', '/auth/magic', { body: { email } }),
    redeemMagicLink: (token) => client.request('post', '/auth/magic/redeem', { body: { token } }),
    refreshSession,
    async revokeSession({ accessToken, refreshToken }) {
      const credentials = {
        getAccessToken: () => accessToken,
        async refreshTokens() {
          accessToken = (await refreshSession(refreshToken)).accessToken;
        },
      };
      await createApiClient({ ...options, credentials }).request('post', '/auth/logout', {});
    },
  };
}

import { useQuery } from '@tanstack/react-query';

import {
  correctEmail,
  deleteAccount,
  fetchUser,
  resendVerificationLink,
  setPassword,
  updateUser,
} from '@/api/account';
import type {
  CorrectEmailRequest,
  DeleteAccountRequest,
  Membership,
  SetPasswordRequest,
  UpdateAccountRequest,
  User,
} from '@/api/schema';
import { useServices } from '@/hooks/common/use-services';
import { hasErrorCode } from '@/lib/errors';
import { MEMBERSHIPS_QUERY_KEY } from '@/services/account';

import { useAccount } from './use-account';

const USER_QUERY_KEY = ['user'];

/** Reloads the stored user on mount, on return to the foreground and when the server is back. */
export function useUserRefresh(): void {
  const { client, credentials, queryClient } = useAccount();

  async function refreshUser() {
    const storedUser = credentials.store.getState().user;
    const user = await fetchUser(client);
    // A write that finished during the request has stored a newer user.
    if (credentials.store.getState().user === storedUser) await credentials.storeUser(user);
    return user;
  }

  useQuery(
    { queryKey: USER_QUERY_KEY, queryFn: refreshUser, notifyOnChangeProps: [] },
    queryClient,
  );
}

export function useAccountActions() {
  const { session } = useServices();
  const { client, credentials, queryClient, storage, getDepartment } = useAccount();

  /** A field error can mean that `currentPasswordRequired` has become true. */
  async function refreshUserAndRethrow(error: unknown): Promise<never> {
    if (hasErrorCode(error, 'validation_failed')) {
      await queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
    }
    throw error;
  }

  function cancelPendingUploads() {
    const memberships = queryClient.getQueryData<Membership[]>(MEMBERSHIPS_QUERY_KEY) ?? [];
    const deletions = memberships.flatMap(({ department }) => {
      const { store, cancelUpload } = getDepartment(department.id).mediaUploads;
      return store.getState().uploads.map(({ key }) => cancelUpload(key));
    });
    return Promise.allSettled(deletions);
  }

  const storeResponse = (response: Promise<User>) =>
    response.then(credentials.storeUser, refreshUserAndRethrow);

  return {
    updateUser: (request: UpdateAccountRequest) => storeResponse(updateUser(client, request)),
    setPassword: (request: SetPasswordRequest) => storeResponse(setPassword(client, request)),
    correctEmail: (request: CorrectEmailRequest) => storeResponse(correctEmail(client, request)),
    resendVerificationLink: () => resendVerificationLink(client),

    async deleteAccount(request: DeleteAccountRequest) {
      await deleteAccount(client, request).catch(refreshUserAndRethrow);
      await Promise.all([cancelPendingUploads(), session.signOut()]);
      // Sign-out keeps drafts and queued mutations, which no later sign-in can reach now.
      storage.listKeys().forEach((key) => storage.removeItem(key));
    },
  };
}

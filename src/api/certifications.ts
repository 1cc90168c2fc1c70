import type { ApiClient } from './client';
import type { RequestOf } from './operations';
import { fetchAllPages, type Page } from './pagination';
import type {
  Certification,
  CreateCertificationRequest,
  RenewCertificationRequest,
  UpdateCertificationRequest,
} from './schema';

export type CertificationQuery = RequestOf<'get', '/certifications'>['query'];

export function fetchCertifications(
  client: ApiClient,
  query: CertificationQuery,
): Promise<Page<Certification>> {
  return client.request('get', '/certifications', { query });
}

/** Includes superseded certifications. */
export function fetchMemberCertifications(client: ApiClient, memberId: string) {
  return fetchAllPages((page) =>
    fetchCertifications(client, { memberId, includeHistory: true, ...page }),
  );
}

export function fetchCertificationCounts(client: ApiClient, search?: string) {
  return client.request('get', '/certifications/counts', { query: { search } });
}

export function fetchCertificationSuggestions(client: ApiClient) {
  return client.request('get', '/certifications/suggestions', {});
}

export function fetchCertification(client: ApiClient, id: string) {
  return client.request('get', '/certifications/{id}', { path: { id } });
}

export function createCertification(client: ApiClient, body: CreateCertificationRequest) {
  return client.request('post', '/certifications', { body });
}

export function updateCertification(
  client: ApiClient,
  id: string,
  body: UpdateCertificationRequest,
) {
  return client.request('patch', '/certifications/{id}', { path: { id }, body });
}

/** Returns the new certification, which supersedes `id`. */
export function renewCertification(client: ApiClient, id: string, body: RenewCertificationRequest) {
  return client.request('post', '/certifications/{id}/renew', { path: { id }, body });
}

export function deleteCertification(client: ApiClient, id: string) {
  return client.request('delete', '/certifications/{id}', { path: { id } });
}

import type { ApiClient } from './client';
import type { RequestOf } from './operations';
import type { Page } from './pagination';
import type {
  CreateTrainingSessionRequest,
  MemberTrainingHours,
  TrainingSessionSummary,
  UpdateTrainingDesignationsRequest,
  UpdateTrainingSessionRequest,
  UpdateTrainingTargetsRequest,
} from './schema';
import { HTML_RESPONSE } from './transfers';

export type TrainingSessionQuery = RequestOf<'get', '/training'>['query'];
export type TrainingHoursQuery = RequestOf<'get', '/training/hours'>['query'];

export function fetchTrainingSessions(
  client: ApiClient,
  query: TrainingSessionQuery,
): Promise<Page<TrainingSessionSummary>> {
  return client.request('get', '/training', { query });
}

export function fetchTrainingSession(client: ApiClient, id: string) {
  return client.request('get', '/training/{id}', { path: { id } });
}

export function createTrainingSession(client: ApiClient, body: CreateTrainingSessionRequest) {
  return client.request('post', '/training', { body });
}

export function updateTrainingSession(
  client: ApiClient,
  id: string,
  body: UpdateTrainingSessionRequest,
) {
  return client.request('patch', '/training/{id}', { path: { id }, body });
}

export function deleteTrainingSession(client: ApiClient, id: string) {
  return client.request('delete', '/training/{id}', { path: { id } });
}

export function fetchTrainingHours(
  client: ApiClient,
  query: TrainingHoursQuery,
): Promise<Page<MemberTrainingHours>> {
  return client.request('get', '/training/hours', { query });
}

export function fetchMemberTrainingHours(client: ApiClient, id: string, year: number) {
  return client.request('get', '/members/{id}/training-hours', { path: { id }, query: { year } });
}

export function updateTrainingDesignations(
  client: ApiClient,
  id: string,
  body: UpdateTrainingDesignationsRequest,
) {
  return client.request('patch', '/members/{id}/training-designations', { path: { id }, body });
}

export function fetchTrainingTargets(client: ApiClient) {
  return client.request('get', '/training/targets', {});
}

export function updateTrainingTargets(client: ApiClient, body: UpdateTrainingTargetsRequest) {
  return client.request('patch', '/training/targets', { body });
}

/** Without `year`, the transcript covers every year. */
export function fetchTranscriptHtml(client: ApiClient, id: string, year?: number) {
  return client.request(
    'get',
    '/members/{id}/transcript',
    { path: { id }, query: { year } },
    HTML_RESPONSE,
  );
}

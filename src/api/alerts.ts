import type { ApiClient } from './client';
import type { NotificationPreferences } from './schema';

export function fetchNotificationPreferences(client: ApiClient) {
  return client.request('get', '/notification-preferences', {});
}

export function saveNotificationPreferences(client: ApiClient, body: NotificationPreferences) {
  return client.request('put', '/notification-preferences', { body });
}

import type { Role } from '@/api/schema';

export const DEMO_PASSWORD = 'watchdesk-demo';

export const DEMO_LOGINS: Record<Role, string> = {
  admin: 'chief@example.org',
  dispatcher: 'dispatcher@example.org',
  training_officer: 'training@example.org',
  responder: 'responder@example.org',
};

import { TEST_PASSWORD } from '@dev/api-users';

import { COORDINATE_MARKER, TEXT_MARKER } from './markers';

/** What no log line may hold, with text that each such value in the checks contains. */
const SECRETS = Object.entries({
  'a session token': 'eyJ',
  'a link token': '#token=',
  'a password': TEST_PASSWORD,
  'an email address': '@example.org',
  "a member's text": TEXT_MARKER,
  coordinates: COORDINATE_MARKER,
});

export function findLogLeaks(line: string): string[] {
  const leaks = SECRETS.filter(([, text]) => line.includes(text));
  return leaks.map(([name]) => `the log holds ${name}: ${line.slice(0, 600)}`);
}

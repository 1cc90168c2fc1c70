import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { redirectSystemPath } from '@/app/+native-intent';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));

const ROOT_URL = 'watchdesk:///';
const LINK = 'watchdesk://magic-link?token=abc';

beforeEach(() => {
  getLinkingURL.mockReturnValue(LINK);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
});

test('a launch link that expo-router timed out on is opened', () => {
  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(LINK);
});

test('a link that the running app opened is not opened again by the next activity', () => {
  redirectSystemPath({ path: LINK, initial: false });

  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(ROOT_URL);
});

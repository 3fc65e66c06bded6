import { getAuthSessionStatus } from '../authSessionStatus';

const authSession = { expiresAt: '2026-03-02T12:00:00Z' };
const EXPIRY_TIME = Date.parse(authSession.expiresAt);

test.each([
    ['signedOut', 'without an authSession', { authSession: null, accessToken: null }, 0],
    ['signedIn', '1 ms before expiresAt', { authSession, accessToken: 't' }, EXPIRY_TIME - 1],
    ['expired', 'at expiresAt', { authSession, accessToken: 't' }, EXPIRY_TIME],
    ['expired', 'without a token', { authSession, accessToken: null }, 0],
])('getAuthSessionStatus returns %s %s', (expectedStatus, condition, state, currentTime) => {
    expect(getAuthSessionStatus(state, currentTime)).toBe(expectedStatus);
});

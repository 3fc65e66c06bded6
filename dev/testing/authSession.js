/** Builds a response of POST /auth/verify. */
export function buildAuthSession(overrides = {}) {
    return {
        accessToken: 'test-access-token',
        userId: 'student-1',
        role: 'student',
        expiresAt: '2099-01-01T00:00:00Z',
        ...overrides,
    };
}

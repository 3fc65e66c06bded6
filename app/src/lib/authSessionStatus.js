/** Returns 'signedOut', 'signedIn', or 'expired' (past `expiresAt`, or the token was refused). */
export function getAuthSessionStatus({ authSession, accessToken }, currentTime) {
    if (!authSession) {
        return 'signedOut';
    }
    const isValid = accessToken !== null && currentTime < Date.parse(authSession.expiresAt);
    return isValid ? 'signedIn' : 'expired';
}

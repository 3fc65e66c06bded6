import { useAuthSession } from './useAuthSession';

/** Returns the signed-in user's id. It is null after expiry too, which hides students. */
export function useViewerId() {
    const { userId, isSignedIn } = useAuthSession();
    return isSignedIn ? userId : null;
}

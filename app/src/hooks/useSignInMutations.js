import { useMutation, useQueryClient } from '@tanstack/react-query';

import { buildCurrentUserQuery, requestSignInCode, verifySignInCode } from '../api/authQueries';
import { isRateLimitError } from '../lib/apiErrors';
import { getServerTime } from '../stores/serverClockStore';
import { useApiClient } from './useApiClient';
import { useAuthSession } from './useAuthSession';

/**
 * Returns a mutation from an email address to `{ email, resendTime, isRateLimited }`. A rate limit
 * is a result rather than an error, because the code that was mailed earlier may still be valid.
 */
export function useCodeRequestMutation() {
    const apiClient = useApiClient();

    async function requestCode(email) {
        const getResendTime = delayS => getServerTime() + delayS * 1000;
        try {
            const { resendAfterS } = await requestSignInCode(apiClient, email);
            return { email, resendTime: getResendTime(resendAfterS), isRateLimited: false };
        } catch (error) {
            if (isRateLimitError(error) && error.retryAfterS) {
                return { email, resendTime: getResendTime(error.retryAfterS), isRateLimited: true };
            }
            throw error;
        }
    }

    return useMutation({ mutationFn: requestCode });
}

/** Returns a mutation that takes `{ email, code }` and signs the user in. */
export function useCodeVerificationMutation() {
    const apiClient = useApiClient();
    const queryClient = useQueryClient();
    const { signIn } = useAuthSession();

    async function verifyCode(credentials) {
        const signInResult = await verifySignInCode(apiClient, credentials);
        await signIn(signInResult);
        // Cached now, so that Settings names the user offline and SignIn is prefilled after expiry.
        queryClient.prefetchQuery(buildCurrentUserQuery(apiClient, signInResult.userId));
    }

    return useMutation({ mutationFn: verifyCode });
}

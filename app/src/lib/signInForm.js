import { isOfflineError, isRateLimitError } from './apiErrors';
import { formatCount } from './text';

export const CODE_LENGTH = 8;

const CODE_PATTERN = /\d{4}[\s-]?\d{4}/g;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const INVALID_EMAIL_MESSAGE = 'Enter a full address, like name@university.edu.';

/** Returns the error message for a trimmed `email`, or null when it can be submitted. */
export function validateEmail(email) {
    if (email === '') {
        return 'Enter your university email.';
    }
    return EMAIL_PATTERN.test(email) ? null : INVALID_EMAIL_MESSAGE;
}

/**
 * Returns the digits of the code in typed or pasted `text`. The last complete code wins, so
 * pasting after a refused code replaces it.
 */
export function extractCode(text) {
    const candidate = text.match(CODE_PATTERN)?.pop() ?? text;
    return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function formatCountdown(durationS) {
    return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}

function formatRetryDelay(retryAfterS) {
    if (!retryAfterS) {
        return 'later';
    }
    const minuteCount = Math.ceil(retryAfterS / 60);
    return minuteCount < 60
        ? `in ${formatCount(minuteCount, 'minute')}`
        : `in ${formatCount(Math.ceil(minuteCount / 60), 'hour')}`;
}

/** Returns the message for a failed code request or verification, or null without an `error`. */
export function getSignInErrorMessage(error) {
    if (!error) {
        return null;
    }
    if (isOfflineError(error)) {
        return "We couldn't reach the university. Check your connection and try again.";
    }
    if (isRateLimitError(error)) {
        return `Too many attempts. Try again ${formatRetryDelay(error.retryAfterS)}.`;
    }
    if (error.code === 'invalid_code') {
        return 'That code is wrong or has expired.';
    }
    if (error.code === 'mail_unconfigured') {
        return "Sign-in isn't available right now. Try again later.";
    }
    return error.status === 422 ? INVALID_EMAIL_MESSAGE : 'Something went wrong. Try again.';
}

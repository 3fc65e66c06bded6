/**
 * A failed API request. `kind` is 'network', 'timeout', 'http' (an error status) or 'invalid'
 * (a body that does not match the response schema). The other fields are set for 'http' only.
 */
export class ApiError extends Error {
    constructor(message, { kind, status, code, details, retryAfterS, cause }) {
        super(message, { cause });
        this.name = 'ApiError';
        this.kind = kind;
        this.status = status ?? null;
        this.code = code ?? null;
        this.details = details ?? null;
        this.retryAfterS = retryAfterS ?? null;
    }
}

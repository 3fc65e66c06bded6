import { ApiError } from './ApiError';
import { parseResponse } from './parseResponse';

export const REQUEST_TIMEOUT_MS = 15_000;

function buildUrl(baseUrl, path, params = {}) {
    const definedParams = Object.entries(params).filter(
        ([, value]) => value !== null && value !== undefined,
    );
    const queryString = new URLSearchParams(definedParams).toString();
    const url = baseUrl.replace(/\/$/, '') + path;
    return queryString ? `${url}?${queryString}` : url;
}

function buildHeaders({ accessToken, body }) {
    return {
        Accept: 'application/json',
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    };
}

/** Reads the whole response. The timeout covers the body as well as the headers. */
async function fetchWithTimeout(fetch, url, { signal, ...init }, requestLabel) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
        const response = await fetch(url, { ...init, signal: controller.signal });
        const { ok, status, headers } = response;
        return { ok, status, headers, text: await response.text() };
    } catch (cause) {
        if (signal?.aborted) {
            throw cause;
        }
        if (controller.signal.aborted) {
            const message = `${requestLabel} timed out after ${REQUEST_TIMEOUT_MS} ms`;
            throw new ApiError(message, { kind: 'timeout', cause });
        }
        throw new ApiError(`${requestLabel} did not reach the server`, { kind: 'network', cause });
    } finally {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', abortRequest);
    }
}

/**
 * Creates the HTTP client. Each method takes a path and `{ params, body, schema, auth, signal }`.
 * The access token is sent only when `auth` is 'optional' or 'required'.
 */
export function createApiClient({ baseUrl, fetch, getAccessToken, onUnauthorized, onServerDate }) {
    async function sendRequest(method, path, { params, body, schema, auth, signal } = {}) {
        const requestLabel = `${method} ${path}`;
        const accessToken = auth ? getAccessToken() : null;
        if (auth === 'required' && !accessToken) {
            const message = `${requestLabel} requires an access token`;
            throw new ApiError(message, { kind: 'http', status: 401 });
        }

        const sentAt = Date.now();
        const response = await fetchWithTimeout(
            fetch,
            buildUrl(baseUrl, path, params),
            {
                method,
                headers: buildHeaders({ accessToken, body }),
                body: JSON.stringify(body),
                signal,
            },
            requestLabel,
        );
        onServerDate({
            dateHeader: response.headers.get('Date'),
            cacheControlHeader: response.headers.get('Cache-Control'),
            sentAt,
            receivedAt: Date.now(),
        });
        if (response.status === 401 && auth) {
            onUnauthorized(accessToken);
        }
        return parseResponse(response, schema, requestLabel);
    }

    return {
        get: (path, options) => sendRequest('GET', path, options),
        post: (path, options) => sendRequest('POST', path, options),
        put: (path, options) => sendRequest('PUT', path, options),
        delete: (path, options) => sendRequest('DELETE', path, options),
    };
}

import { z } from 'zod';

import { parseJsonOrNull } from '../lib/json';
import { ApiError } from './ApiError';

const zErrorBody = z.object({ code: z.string(), details: z.unknown().optional() });

function buildHttpError({ status, headers, text }, requestLabel) {
    // A proxy may answer with HTML, in which case code and details stay null.
    const errorBody = zErrorBody.safeParse(parseJsonOrNull(text)).data;
    return new ApiError(`${requestLabel} answered with status ${status}`, {
        kind: 'http',
        status,
        code: errorBody?.code,
        details: errorBody?.details,
        retryAfterS: Number(headers.get('Retry-After')) || null,
    });
}

/** Returns the body validated by `schema`, or null without a schema. Throws an ApiError. */
export function parseResponse(response, schema, requestLabel) {
    if (!response.ok) {
        throw buildHttpError(response, requestLabel);
    }
    if (!schema) {
        return null;
    }
    const result = schema.safeParse(parseJsonOrNull(response.text));
    if (!result.success) {
        throw new ApiError(`${requestLabel} answered with a body that does not match its schema`, {
            kind: 'invalid',
            cause: result.error,
        });
    }
    return result.data;
}

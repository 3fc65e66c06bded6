import { HttpResponse } from 'msw';
import { z } from 'zod';

import { stubApi, stubApiError, stubApiOffline, stubApiPending } from '../../../../dev/testing/api';
import { TEST_API_URL } from '../../../../dev/fakes/createFakeServices';
import { createApiClient, REQUEST_TIMEOUT_MS } from '../apiClient';
import { ApiError } from '../ApiError';
import { apiPath } from '../apiPath';

const schema = z.object({ name: z.string() });

function createClient(overrides) {
    return createApiClient({
        baseUrl: TEST_API_URL,
        fetch,
        getAccessToken: () => 'token',
        onUnauthorized: jest.fn(),
        onServerDate: jest.fn(),
        ...overrides,
    });
}

test('get returns the validated body without unknown fields', async () => {
    stubApi('GET /item', { name: 'Library', addedLater: true });

    await expect(createClient().get('/item', { schema })).resolves.toEqual({ name: 'Library' });
});

test('get encodes params and drops those that are null or undefined', async () => {
    const requests = stubApi('GET /item', {});

    await createClient().get('/item', {
        params: { query: 'a&b %', type: null, cursor: undefined },
    });

    expect(requests[0].searchParams).toEqual({ query: 'a&b %' });
});

test('get accepts a baseUrl with a trailing slash', async () => {
    const requests = stubApi('GET /item', {});

    await createClient({ baseUrl: `${TEST_API_URL}/` }).get('/item');

    expect(requests[0].url).toBe(`${TEST_API_URL}/item`);
});

test('put sends the body as JSON and resolves null for an empty response', async () => {
    const requests = stubApi('PUT /item', () => new HttpResponse(null, { status: 204 }));

    await expect(createClient().put('/item', { body: { name: 'José' } })).resolves.toBeNull();

    expect(requests[0].body).toEqual({ name: 'José' });
    expect(requests[0].headers['content-type']).toBe('application/json');
});

test.each([
    [undefined, undefined],
    ['optional', 'Bearer token'],
    ['required', 'Bearer token'],
])('get with auth %p sends the Authorization header %p', async (auth, expectedHeader) => {
    const requests = stubApi('GET /item', {});

    await createClient().get('/item', { auth });

    expect(requests[0].headers.authorization).toBe(expectedHeader);
});

test('get with required auth rejects without a request when there is no token', async () => {
    const requests = stubApi('GET /item', {});
    const client = createClient({ getAccessToken: () => null });

    await expect(client.get('/item', { auth: 'required' })).rejects.toMatchObject({ status: 401 });

    expect(requests).toEqual([]);
});

test('get reports the refused token of a 401', async () => {
    stubApiError('GET /item', 401, 'unauthorized');
    const onUnauthorized = jest.fn();

    const request = createClient({ onUnauthorized }).get('/item', { auth: 'required' });

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).toHaveBeenCalledWith('token');
});

test('get rejects with the status, code and Retry-After of an error response', async () => {
    const init = { status: 429, headers: { 'Retry-After': '30' } };
    stubApi('GET /item', () => HttpResponse.json({ code: 'rate_limited' }, init));

    await expect(createClient().get('/item')).rejects.toMatchObject({
        kind: 'http',
        status: 429,
        code: 'rate_limited',
        retryAfterS: 30,
    });
});

test("get rejects with a null code for a proxy's HTML error page", async () => {
    stubApi('GET /item', () => HttpResponse.html('<h1>Not Found</h1>', { status: 404 }));

    await expect(createClient().get('/item')).rejects.toMatchObject({ status: 404, code: null });
});

test.each([
    ['a wrong field type', () => ({ name: 1 })],
    ['a captive portal page', () => HttpResponse.html('<h1>Wi-Fi login</h1>')],
])('get rejects with kind invalid for %s', async (description, reply) => {
    stubApi('GET /item', reply);

    await expect(createClient().get('/item', { schema })).rejects.toMatchObject({
        kind: 'invalid',
    });
});

test('get rejects with kind network when the connection fails', async () => {
    stubApiOffline('GET /item');

    await expect(createClient().get('/item')).rejects.toMatchObject({ kind: 'network' });
});

test('get rejects with kind timeout after exactly 15 s', async () => {
    jest.useFakeTimers();
    stubApiPending('GET /item');
    const onRejected = jest.fn();
    createClient().get('/item').catch(onRejected);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(REQUEST_TIMEOUT_MS).toBe(15_000);
    expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test("get does not report the caller's cancellation as an ApiError", async () => {
    stubApiPending('GET /item');
    const controller = new AbortController();

    const request = createClient().get('/item', { signal: controller.signal });
    controller.abort();

    await expect(request).rejects.not.toBeInstanceOf(ApiError);
});

test('apiPath encodes each interpolated id', () => {
    expect(apiPath`/stops/${'north:a/b'}/arrivals`).toBe('/stops/north%3Aa%2Fb/arrivals');
});

import { act, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { z } from 'zod';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { stubApi, stubApiError, stubApiOffline, stubApiPending } from '../../../../dev/testing/api';
import { buildAuthSession } from '../../../../dev/testing/authSession';
import { advanceTime } from '../../../../dev/testing/interactions';
import { renderAppHook } from '../../../../dev/testing/renderAppHook';
import { REQUEST_TIMEOUT_MS } from '../../api/apiClient';
import { buildPrivateQueryKey } from '../../api/privateQueries';
import { useApiClient } from '../useApiClient';
import { useAuthSession } from '../useAuthSession';
import { useScreenQuery } from '../useScreenQuery';
import { useSignInRedirect } from '../useSignInRedirect';

const authSession = buildAuthSession();

function usePrivateData() {
    const apiClient = useApiClient();
    const auth = useAuthSession();
    useSignInRedirect();
    const { data, error, refetch } = useScreenQuery({
        queryKey: buildPrivateQueryKey(auth.userId, 'classes'),
        queryFn: ({ signal }) =>
            apiClient.get('/classes', { schema: z.array(z.string()), auth: 'required', signal }),
        enabled: auth.isSignedIn,
        meta: { persistence: 'storage' },
    });
    return { ...auth, data, error, refetch };
}

async function renderSignedIn() {
    stubApi('GET /classes', ['BIO 101']);
    const view = await renderAppHook(usePrivateData, { authSession });
    await waitFor(() => expect(view.result.current.data).toEqual(['BIO 101']));
    return view;
}

const getStoredText = ({ storage }) => [...storage.items.values()].join();

test('signIn keeps the token in secure storage only, and survives a restart', async () => {
    const { result, services, unmount } = await renderAppHook(useAuthSession);
    await act(() => result.current.signIn(authSession));
    unmount();

    const restartedView = await renderAppHook(useAuthSession, { services });

    expect(restartedView.result.current).toMatchObject({ isSignedIn: true, role: 'student' });
    expect(getStoredText(services)).not.toContain(authSession.accessToken);
});

test('signIn rejects and stays signed out when the token cannot be stored', async () => {
    const { result, services } = await renderAppHook(useAuthSession);
    services.secureStorage.setItem = () => Promise.reject(new Error('Keychain unavailable'));

    await expect(result.current.signIn(authSession)).rejects.toThrow('Keychain unavailable');

    expect(result.current.isSignedIn).toBe(false);
});

test('a token that survived a reinstall does not sign in', async () => {
    const services = createFakeServices();
    await services.secureStorage.setItem('accessToken', 'old-token');

    const { result } = await renderAppHook(useAuthSession, { services });

    expect(result.current).toMatchObject({ isSignedIn: false, isExpired: false });
});

test('an authSession past expiresAt is expired and keeps its userId', async () => {
    const { result } = await renderAppHook(useAuthSession, {
        authSession: buildAuthSession({ expiresAt: '2020-01-01T00:00:00Z' }),
    });

    expect(result.current).toMatchObject({ isExpired: true, userId: authSession.userId });
});

test('a 401 opens SignIn and keeps the cache', async () => {
    const { result, services, getCurrentRoute } = await renderSignedIn();
    stubApiError('GET /classes', 401, 'unauthorized');

    await act(() => result.current.refetch());

    expect(getCurrentRoute().name).toBe('SignIn');
    expect(result.current).toMatchObject({ isExpired: true, data: ['BIO 101'] });
    expect(getStoredText(services)).toContain('BIO 101');
});

test('signing in after a 401 returns to the same screen and refetches', async () => {
    const { result, navigation } = await renderSignedIn();
    stubApiError('GET /classes', 401, 'unauthorized');
    await act(() => result.current.refetch());
    stubApi('GET /classes', ['CHEM 201']);

    await act(() => result.current.signIn(buildAuthSession({ accessToken: 'new-token' })));
    act(() => navigation.goBack());

    await waitFor(() => expect(result.current.data).toEqual(['CHEM 201']));
});

test('a 401 does not cover the Emergency screen', async () => {
    const { result, navigation, getCurrentRoute } = await renderSignedIn();
    stubApiError('GET /classes', 401, 'unauthorized');
    act(() => navigation.navigate('Emergency'));

    await act(() => result.current.refetch());

    expect(getCurrentRoute().name).toBe('Emergency');
});

test('a late 401 for a replaced token keeps the new sign-in', async () => {
    const { result } = await renderSignedIn();
    stubApi('GET /classes', async () => {
        await result.current.signIn(buildAuthSession({ accessToken: 'new-token' }));
        return new HttpResponse(null, { status: 401 });
    });

    await act(() => result.current.refetch());

    expect(result.current.isSignedIn).toBe(true);
});

test('a timeout does not sign out', async () => {
    jest.useFakeTimers();
    stubApiPending('GET /classes');
    const { result } = await renderAppHook(usePrivateData, { authSession });

    await advanceTime(REQUEST_TIMEOUT_MS + 1);

    expect(result.current).toMatchObject({ isSignedIn: true, error: { kind: 'timeout' } });
});

test('signOut revokes the token', async () => {
    const requests = stubApi('DELETE /auth/session', {});
    const { result } = await renderSignedIn();

    await act(() => result.current.signOut());

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(requests[0].headers.authorization).toBe(`Bearer ${authSession.accessToken}`);
});

test('signOut erases the token and the private data, also offline', async () => {
    stubApiOffline('DELETE /auth/session');
    const { result, services } = await renderSignedIn();

    await act(() => result.current.signOut());

    expect(result.current).toMatchObject({ userId: null, data: undefined });
    expect(services.secureStorage.items.size).toBe(0);
    expect(getStoredText(services)).not.toContain('BIO 101');
});

test('signOut aborts a private request in flight', async () => {
    stubApiPending('GET /classes');
    const services = createFakeServices();
    const fetchSpy = jest.spyOn(services.network, 'fetch');
    const { result } = await renderAppHook(usePrivateData, { services, authSession });

    await act(() => result.current.signOut());

    const [, { signal }] = fetchSpy.mock.calls[0];
    expect(signal.aborted).toBe(true);
});

test("signIn as another user erases the previous user's data", async () => {
    const { result, services } = await renderSignedIn();
    stubApiPending('GET /classes');

    await act(() => result.current.signIn(buildAuthSession({ userId: 'student-2' })));

    expect(result.current.data).toBeUndefined();
    expect(getStoredText(services)).not.toContain('BIO 101');
});

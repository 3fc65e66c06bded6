import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import {
    stubApi,
    stubApiError,
    stubApiOffline,
    stubApiPending,
} from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import { buildStudent } from '../../../../../dev/testing/directoryBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { pressButton } from '../../../../../dev/testing/interactions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { ACCESS_TOKEN_KEY } from '../../../stores/authSessionStore';
import { SignInScreen } from '../SignInScreen';

const EMAIL = 'maya@larkspur.example';
const CODE = '12345678';

const getEmailField = () => screen.getByLabelText('University email');
const findCodeField = () => screen.findByLabelText('8-digit code');

let codeRequests;

beforeEach(() => {
    codeRequests = stubApi('POST /auth/code', { expiresInS: 600, resendAfterS: 60 });
});

function submitEmail(email = EMAIL) {
    fireEvent.changeText(getEmailField(), email);
    pressButton('Send code');
}

async function renderCodeStep(options) {
    const result = await renderScreen(SignInScreen, options);
    submitEmail();
    return { ...result, codeField: await findCodeField() };
}

describe('email step', () => {
    test('requests a code for the trimmed address', async () => {
        await renderScreen(SignInScreen);
        submitEmail(` ${EMAIL} `);

        await findCodeField();
        expect(codeRequests.map(request => request.body)).toEqual([{ email: EMAIL }]);
    });

    test('shows an inline error and sends nothing for a malformed address', async () => {
        await renderScreen(SignInScreen);
        submitEmail('maya');

        expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a full address/);
        expect(codeRequests).toEqual([]);
    });

    test('keeps the address when the request fails', async () => {
        stubApiOffline('POST /auth/code');
        await renderScreen(SignInScreen);
        submitEmail();

        expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
        expect(getEmailField()).toHaveDisplayValue(EMAIL);
    });

    test('disables Send code while offline', async () => {
        const services = createFakeServices();
        services.network.setOnline(false);
        await renderScreen(SignInScreen, { services });

        expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
    });

    test('continues to the earlier code when the request is rate-limited', async () => {
        const responseOptions = { status: 429, headers: { 'Retry-After': '600' } };
        stubApi('POST /auth/code', () => HttpResponse.json({}, responseOptions));
        await renderCodeStep();

        expect(screen.getByText(/Enter the last one we sent/)).toBeVisible();
    });

    test("is prefilled with the user's address after expiry", async () => {
        jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z'), advanceTimers: true });
        stubApi('POST /auth/verify', buildAuthSession({ expiresAt: '2027-02-01T00:00:00Z' }));
        stubApi('GET /me', buildStudent({ email: EMAIL }));
        const { services, codeField, unmount } = await renderCodeStep();
        fireEvent.changeText(codeField, CODE);
        await waitFor(() => expect([...services.storage.items.values()].join()).toMatch(EMAIL));
        unmount();

        jest.setSystemTime(Date.parse('2027-03-01T00:00:00Z'));
        await renderScreen(SignInScreen, { services });

        expect(screen.getByText('Your sign-in has expired')).toBeVisible();
        expect(getEmailField()).toHaveDisplayValue(EMAIL);
    });
});

describe('code step', () => {
    test.each([1, 2])(
        'signs in with a pasted code and goes back at font scale %d',
        async fontScale => {
            setFontScale(fontScale);
            const verifyRequests = stubApi('POST /auth/verify', buildAuthSession());
            const { codeField, services, getCurrentRoute } = await renderCodeStep();

            fireEvent.changeText(codeField, 'Your code is 1234 5678.');

            await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
            expect(verifyRequests.map(({ body }) => body)).toEqual([{ email: EMAIL, code: CODE }]);
            expect(await services.secureStorage.getItem(ACCESS_TOKEN_KEY)).toBe(
                'test-access-token',
            );
        },
    );

    test('offers one-time-code autofill', async () => {
        const { codeField } = await renderCodeStep();

        expect(codeField).toHaveProp('autoComplete', 'one-time-code');
    });

    test('asks for every digit of a short code', async () => {
        const { codeField } = await renderCodeStep();
        fireEvent.changeText(codeField, '1234');
        pressButton('Sign in');

        expect(screen.getByRole('alert')).toHaveTextContent('Enter all 8 digits.');
    });

    test('keeps a wrong code and does not submit it again for a ninth digit', async () => {
        const verifyRequests = stubApiError('POST /auth/verify', 400, 'invalid_code');
        const { codeField } = await renderCodeStep();
        fireEvent.changeText(codeField, CODE);
        await screen.findByRole('alert');

        fireEvent.changeText(codeField, `${CODE}9`);

        expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
        expect(codeField).toHaveDisplayValue(CODE);
        expect(verifyRequests).toHaveLength(1);
    });

    test('disables Sign in while the code is verified', async () => {
        stubApiPending('POST /auth/verify');
        const { codeField } = await renderCodeStep();
        fireEvent.changeText(codeField, CODE);

        await waitFor(() => expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled());
    });

    test('shows an error when the token cannot be stored', async () => {
        stubApi('POST /auth/verify', buildAuthSession());
        const { codeField, services } = await renderCodeStep();
        jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Locked'));
        fireEvent.changeText(codeField, CODE);

        expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
    });

    test('offers a new code after the countdown, then restarts it', async () => {
        jest.useFakeTimers({ advanceTimers: true });
        await renderCodeStep();
        expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

        act(() => jest.advanceTimersByTime(61_000));
        pressButton('Send a new code');

        expect(await screen.findByText(/Send a new code in (1:00|0:[45]\d)/)).toBeVisible();
        expect(codeRequests).toHaveLength(2);
    });

    test('returns to the typed address', async () => {
        await renderCodeStep();
        pressButton('Use a different email');

        expect(getEmailField()).toHaveDisplayValue(EMAIL);
    });
});

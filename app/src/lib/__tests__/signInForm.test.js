import { extractCode, formatCountdown, getSignInErrorMessage, validateEmail } from '../signInForm';

test.each(['maya@larkspur.example', "o'brien+app@mail.larkspur.example"])(
    'validateEmail accepts %s',
    email => expect(validateEmail(email)).toBeNull(),
);

test.each(['maya', 'maya@', 'maya@larkspur', 'ma ya@larkspur.example', 'a@b@larkspur.example'])(
    'validateEmail refuses %s',
    email => expect(validateEmail(email)).toMatch('Enter a full address'),
);

test('validateEmail asks for an address when email is empty', () => {
    expect(validateEmail('')).toBe('Enter your university email.');
});

test.each([
    ['a partial code', '123', '123'],
    ['a code with a space', '1234 5678', '12345678'],
    ['a code with a hyphen', ' 1234-5678\n', '12345678'],
    ['a code in a sentence', 'Valid for 10 minutes: 01234567.', '01234567'],
    ['a ninth digit', '123456789', '12345678'],
    ['a code pasted after another', '1111111187654321', '87654321'],
    ['letters', 'abc', ''],
])('extractCode handles %s', (_, text, expectedCode) => {
    expect(extractCode(text)).toBe(expectedCode);
});

test.each([
    [5, '0:05'],
    [60, '1:00'],
    [3599, '59:59'],
])('formatCountdown formats %d s as %s', (durationS, expectedText) => {
    expect(formatCountdown(durationS)).toBe(expectedText);
});

test.each([
    [{ kind: 'timeout' }, 'Check your connection'],
    [{ status: 429, retryAfterS: 20 }, 'Try again in 1 minute.'],
    [{ status: 429, retryAfterS: 7000 }, 'Try again in 2 hours.'],
    [{ status: 429, retryAfterS: null }, 'Try again later.'],
    [{ status: 400, code: 'invalid_code' }, 'wrong or has expired'],
    [{ status: 503, code: 'mail_unconfigured' }, "Sign-in isn't available"],
    [{ status: 422 }, 'Enter a full address'],
    [{ status: 500 }, 'Something went wrong'],
])('getSignInErrorMessage explains %j', (error, expectedText) => {
    expect(getSignInErrorMessage(error)).toMatch(expectedText);
});

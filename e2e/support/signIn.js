const TEST_CODE = '12345678';

/** The authSession of a test login, whose fixed token the dev API accepts. */
export function buildTestAuthSession(role = 'student') {
    return {
        accessToken: `dev-token-${role}`,
        userId: `${role}-1`,
        role,
        expiresAt: '2099-01-01T00:00:00Z',
    };
}

export async function submitEmail(page, email = 'student@larkspur.example') {
    await page.getByRole('textbox', { name: 'University email' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
}

export function submitCode(page, code = TEST_CODE) {
    return page.getByRole('textbox', { name: '8-digit code' }).fill(code);
}

/** Completes the open SignIn screen as a test login. */
export async function submitSignIn(page, email) {
    await submitEmail(page, email);
    await submitCode(page);
}

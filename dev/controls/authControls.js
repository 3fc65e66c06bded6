export const authControls = [
    {
        label: 'Expire the sign-in',
        run: async ({ postDevApi }) => {
            await postDevApi('/dev/auth/expire', {});
            return 'The next private request is refused with 401.';
        },
    },
];

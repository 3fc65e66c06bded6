export const authRoutes = [
    { name: 'SignIn', path: 'sign-in', getComponent: () => require('./SignInScreen').SignInScreen },
];

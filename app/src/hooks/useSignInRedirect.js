import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { RuntimeContext } from '../runtime/RuntimeContext';

// Emergency information is never covered by the sign-in form.
const UNINTERRUPTED_ROUTE_NAMES = ['Alert', 'Emergency'];

/** Opens SignIn above the current screen when a request is refused with 401. */
export function useSignInRedirect() {
    const { authSessionManager } = useContext(RuntimeContext);
    const navigation = useContext(NavigationContainerRefContext);
    useEffect(
        () =>
            authSessionManager.subscribeToSignInRequired(() => {
                if (!UNINTERRUPTED_ROUTE_NAMES.includes(navigation.getCurrentRoute().name)) {
                    navigation.navigate('SignIn');
                }
            }),
        [authSessionManager, navigation],
    );
}

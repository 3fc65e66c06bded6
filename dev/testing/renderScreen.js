import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import PropTypes from 'prop-types';
import { isValidElement, useEffect } from 'react';

import { stackRoutes } from '../../app/src/navigation/routes';
import { AppProviders } from '../../app/src/runtime/AppProviders';
import { startRuntime } from '../../app/src/runtime/startRuntime';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from './seedStorage';

const Stack = createNativeStackNavigator();

const TESTED_ROUTE_NAME = 'TestedScreen';
const STUB_ROUTE_NAMES = ['Tabs', ...stackRoutes.map(route => route.name)];

function StubScreen() {
    return null;
}

function ScreenHost({ runtime, navigation, component, params }) {
    useEffect(() => runtime.stop, [runtime]);
    const initialState = { routes: [{ name: 'Tabs' }, { name: TESTED_ROUTE_NAME, params }] };
    return (
        <AppProviders runtime={runtime}>
            <NavigationContainer ref={navigation} initialState={initialState}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name={TESTED_ROUTE_NAME} component={component} />
                    {STUB_ROUTE_NAMES.map(name => (
                        <Stack.Screen key={name} name={name} component={StubScreen} />
                    ))}
                </Stack.Navigator>
            </NavigationContainer>
        </AppProviders>
    );
}

ScreenHost.propTypes = {
    runtime: PropTypes.shape({ stop: PropTypes.func.isRequired }).isRequired,
    navigation: PropTypes.object.isRequired,
    component: PropTypes.elementType.isRequired,
    params: PropTypes.object,
};

/**
 * Renders one screen component, or any element, with the app's providers. It is pushed above
 * Tabs, and every other route is a blank stub. See `seedStorage` for the remaining options.
 */
export async function renderScreen(
    screenUnderTest,
    { params, services = createFakeServices(), ...storedState } = {},
) {
    await seedStorage(services, storedState);
    const runtime = await startRuntime(services);
    const navigation = createNavigationContainerRef();
    const component = isValidElement(screenUnderTest) ? () => screenUnderTest : screenUnderTest;
    const { unmount } = render(
        <ScreenHost
            runtime={runtime}
            navigation={navigation}
            component={component}
            params={params}
        />,
    );
    await act(async () => {});
    return {
        services,
        queryClient: runtime.queryClient,
        navigation,
        getCurrentRoute() {
            const route = navigation.getCurrentRoute();
            return { name: route.name, params: route.params };
        },
        unmount,
    };
}

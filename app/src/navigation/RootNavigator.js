import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { useAlertLifecycle } from '../hooks/useAlertLifecycle';
import { useReminderLifecycle } from '../hooks/useReminderLifecycle';
import { useSettings } from '../hooks/useSettings';
import { useSignInRedirect } from '../hooks/useSignInRedirect';
import { useWriteFailureToast } from '../hooks/useWriteFailureToast';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useAppTheme } from '../theme/useAppTheme';
import { ErrorBoundary } from './ErrorBoundary';
import { linking } from './linking';
import { stackRoutes } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Onboarding shares the Tabs route, so links and notifications open their screens during it too.
function TabsScreen() {
    const { hasCompletedOnboarding } = useSettings();
    return hasCompletedOnboarding ? <TabNavigator /> : <OnboardingScreen />;
}

function AppLifecycle() {
    useAlertLifecycle();
    useReminderLifecycle();
    useSignInRedirect();
    useWriteFailureToast();
    return null;
}

export function RootNavigator({ onReady }) {
    const { navigationTheme } = useAppTheme();
    const [isReady, setIsReady] = useState(false);

    function handleReady() {
        setIsReady(true);
        onReady();
    }

    return (
        <NavigationContainer theme={navigationTheme} linking={linking} onReady={handleReady}>
            <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={renderScreenLayout}
            >
                <Stack.Screen name="Tabs" component={TabsScreen} />
                {stackRoutes.map(({ name, getComponent, options }) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        getComponent={getComponent}
                        options={options}
                    />
                ))}
            </Stack.Navigator>
            {isReady && (
                <ErrorBoundary>
                    <AppLifecycle />
                </ErrorBoundary>
            )}
        </NavigationContainer>
    );
}

RootNavigator.propTypes = {
    onReady: PropTypes.func.isRequired,
};

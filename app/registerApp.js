import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';

/** Registers the app as the root component of a phone build. */
export function registerApp(services) {
    registerRootComponent(function Root() {
        return (
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <App services={services} />
            </SafeAreaProvider>
        );
    });
}

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import PropTypes from 'prop-types';

import { RootNavigator } from './src/navigation/RootNavigator';
import { AppProviders } from './src/runtime/AppProviders';
import { useStartedRuntime } from './src/runtime/useStartedRuntime';
import { fontAssets } from './src/theme/fontAssets';

SplashScreen.preventAutoHideAsync();

/** The entry point supplies `services` and the safe area insets. */
export function App({ services }) {
    const runtime = useStartedRuntime(services);
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    if (!runtime || !(areFontsLoaded || fontError)) {
        return null;
    }
    return (
        <AppProviders runtime={runtime}>
            <RootNavigator onReady={SplashScreen.hide} />
        </AppProviders>
    );
}

App.propTypes = {
    services: PropTypes.object.isRequired,
};

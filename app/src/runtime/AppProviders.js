import { QueryClientProvider } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from '../components/ToastProvider';
import { useSettingsStore } from '../stores/settingsStore';
import { ThemeProvider } from '../theme/ThemeProvider';
import { RuntimeContext } from './RuntimeContext';

export function AppProviders({ runtime, children }) {
    const appearance = useSettingsStore(settings => settings.appearance);
    return (
        <GestureHandlerRootView style={styles.root}>
            <RuntimeContext value={runtime}>
                <QueryClientProvider client={runtime.queryClient}>
                    <ThemeProvider appearance={appearance}>
                        <ToastProvider>{children}</ToastProvider>
                    </ThemeProvider>
                </QueryClientProvider>
            </RuntimeContext>
        </GestureHandlerRootView>
    );
}

AppProviders.propTypes = {
    runtime: PropTypes.shape({ queryClient: PropTypes.object.isRequired }).isRequired,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});

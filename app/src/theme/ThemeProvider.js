import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';
import { AppearanceContext } from './useAppTheme';

const PAPER_SETTINGS = {
    icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} aria-hidden />,
};

export function ThemeProvider({ appearance = 'system', children }) {
    const systemColorScheme = useColorScheme();
    const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
    const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

    return (
        <AppearanceContext.Provider value={theme}>
            <PaperProvider theme={theme.paperTheme} settings={PAPER_SETTINGS}>
                <StatusBar style={theme.isDark ? 'light' : 'dark'} />
                {children}
            </PaperProvider>
        </AppearanceContext.Provider>
    );
}

ThemeProvider.propTypes = {
    appearance: PropTypes.oneOf(['system', 'light', 'dark']),
    children: PropTypes.node.isRequired,
};

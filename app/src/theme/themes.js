import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './tokens';

function buildPaperTheme(baseTheme, colors) {
    return {
        ...baseTheme,
        fonts: configureFonts({
            config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
        }),
        colors: {
            ...baseTheme.colors,
            primary: colors.accentText,
            onPrimary: colors.surface,
            background: colors.background,
            onBackground: colors.text,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.surfaceMuted,
            onSurfaceVariant: colors.textSecondary,
            onSurfaceDisabled: colors.textSecondary,
            outline: colors.controlBorder,
            outlineVariant: colors.border,
            error: colors.error,
            inverseSurface: colors.inverseSurface,
            inverseOnSurface: colors.onInverseSurface,
            inversePrimary: colors.accent,
            backdrop: colors.scrim,
        },
    };
}

function buildNavigationTheme(baseTheme, colors) {
    return {
        ...baseTheme,
        colors: {
            primary: colors.accentText,
            background: colors.background,
            card: colors.surface,
            text: colors.text,
            border: colors.border,
            notification: colors.emergency,
        },
    };
}

function buildTheme({ isDark, colors }) {
    return {
        isDark,
        colors,
        shadow: { boxShadow: `0 4px 16px ${colors.shadow}` },
        paperTheme: buildPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
        navigationTheme: buildNavigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
    };
}

export const lightTheme = buildTheme({ isDark: false, colors: lightColors });
export const darkTheme = buildTheme({ isDark: true, colors: darkColors });

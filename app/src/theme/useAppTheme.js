import { createContext, useContext } from 'react';

import { lightTheme } from './themes';

export const AppearanceContext = createContext(lightTheme);

export function useAppTheme() {
    return useContext(AppearanceContext);
}

/** Resolves `color`, which is a token name such as "textSecondary" or a color value. */
export function useThemeColor(color) {
    return useAppTheme().colors[color] ?? color;
}

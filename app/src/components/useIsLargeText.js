import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;

/** Returns whether the system font scale is large enough that rows should stack vertically. */
export function useIsLargeText() {
    return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}

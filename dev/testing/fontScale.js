import { Dimensions } from 'react-native';

/** Sets the system text size. Call it before rendering. */
export function setFontScale(fontScale) {
    const dimensions = { width: 390, height: 844, scale: 3, fontScale };
    Dimensions.set({ window: dimensions, screen: dimensions });
}

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../app/App';
import { createPreviewServices } from './previewServices';

const MIN_NOTCHED_PHONE_HEIGHT = 780;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

const services = createPreviewServices();
// The shell's controls and Playwright drive the fakes through this global.
window.previewServices = services;

/** The app on fakes, with the safe area of a phone of the window's size. */
export function PreviewApp() {
    const { width, height } = useWindowDimensions();
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
    const insets = height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
    return (
        <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext value={insets}>
                <App services={services} />
            </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
    );
}

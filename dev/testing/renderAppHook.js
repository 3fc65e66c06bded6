import { renderScreen } from './renderScreen';

/** Renders a hook inside a screen. `result.current` is its latest return value. */
export async function renderAppHook(useTestedHook, options) {
    const result = { current: undefined };
    function HookScreen() {
        Object.assign(result, { current: useTestedHook() });
        return null;
    }
    return { result, ...(await renderScreen(HookScreen, options)) };
}

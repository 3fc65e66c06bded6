import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

export function resetAppState() {
    AppState.currentState = 'active';
    AppState.addEventListener = (eventName, listener) => {
        if (eventName === 'change') {
            listeners.add(listener);
        }
        return { remove: () => listeners.delete(listener) };
    };
}

export function setAppState(appState) {
    AppState.currentState = appState;
    act(() => listeners.forEach(listener => listener(appState)));
}

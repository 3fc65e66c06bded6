import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
}

/** Waits for the control to appear, then presses it. */
export async function pressControl(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name }));
}

/** Advances fake timers and renders the result. */
export function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

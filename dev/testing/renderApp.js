import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../app/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from './seedStorage';

/** Launches the whole app, through `url` if given. See `seedStorage` for the remaining options. */
export async function renderApp({ url, services = createFakeServices(), ...storedState } = {}) {
    await seedStorage(services, storedState);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
    const { unmount } = render(<App services={services} />);
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
    await act(async () => {});
    return { services, unmount };
}

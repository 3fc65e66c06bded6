import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { renderScreenLayout } from '../screenLayout';

let shouldThrow;

function FailingScreen() {
    if (shouldThrow) {
        throw new Error('Rendering failed');
    }
    return <Text>Screen content</Text>;
}

const renderFailingScreen = () => renderScreen(renderScreenLayout({ children: <FailingScreen /> }));

beforeEach(() => {
    shouldThrow = true;
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
});

test('"Try again" renders the failed screen again', async () => {
    await renderFailingScreen();
    shouldThrow = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('"Clear cache and try again" erases cached data before rendering again', async () => {
    const { queryClient } = await renderFailingScreen();
    queryClient.setQueryData(['news'], 'data of an unexpected shape');
    shouldThrow = false;

    fireEvent.press(screen.getByRole('button', { name: 'Clear cache and try again' }));

    expect(await screen.findByText('Screen content')).toBeOnTheScreen();
    expect(queryClient.getQueryData(['news'])).toBeUndefined();
});

test('a failed screen still leads to Emergency', async () => {
    const { getCurrentRoute } = await renderFailingScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Open Emergency' }));

    expect(getCurrentRoute().name).toBe('Emergency');
});

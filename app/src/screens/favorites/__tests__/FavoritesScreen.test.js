import { fireEvent, screen } from '@testing-library/react-native';

import { setUpContent } from '../../../../../dev/testing/contentBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { FavoritesScreen } from '../FavoritesScreen';

beforeEach(setUpContent);

test.each([
    ['Buildings', /^No .*buildings/],
    ['Stops', /^No .*stops/],
    ['Contacts', /^No .*contacts/],
    ['Reminders', /^No reminders/],
])(
    'FavoritesScreen shows an empty state for %s on a fresh install',
    async (name, expectedTitle) => {
        await renderScreen(FavoritesScreen);
        fireEvent.press(screen.getByRole('radio', { name }));

        expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    },
);

test('FavoritesScreen opens the events from the empty reminder list at 200% text size', async () => {
    setFontScale(2);
    const { getCurrentRoute } = await renderScreen(FavoritesScreen);
    fireEvent.press(screen.getByRole('radio', { name: 'Reminders' }));

    fireEvent.press(screen.getByRole('button', { name: 'Browse events' }));

    expect(getCurrentRoute().name).toBe('Events');
});

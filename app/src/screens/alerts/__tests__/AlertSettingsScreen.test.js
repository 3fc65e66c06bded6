import { fireEvent, screen } from '@testing-library/react-native';

import { ALERT_CATEGORIES } from '../../../../../dev/testing/alertBuilders';
import { stubApi } from '../../../../../dev/testing/api';
import { CAMPUSES } from '../../../../../dev/testing/campuses';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { useSettingsStore } from '../../../stores/settingsStore';
import { AlertSettingsScreen } from '../AlertSettingsScreen';

test('AlertSettingsScreen turns a category on at 200% text size', async () => {
    setFontScale(2);
    stubApi('GET /campuses', CAMPUSES);
    stubApi('GET /alert-categories', ALERT_CATEGORIES);
    const { id, label } = ALERT_CATEGORIES.find(({ severity }) => severity === 'info');
    await renderScreen(AlertSettingsScreen);

    fireEvent.press(await screen.findByText(label));

    expect(useSettingsStore.getState().subscriptions).toEqual([
        { campusId: 'north', categories: expect.arrayContaining([id]) },
    ]);
});

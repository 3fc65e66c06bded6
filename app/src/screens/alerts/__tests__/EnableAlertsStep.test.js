import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { EnableAlertsStep } from '../EnableAlertsStep';

test.each([
    ['Turn on emergency alerts', 'granted', 'granted'],
    ['Turn on emergency alerts', 'denied', 'denied'],
    ['Not now', 'granted', 'undetermined'],
])(
    '"%s" with the answer %s continues with the status %s',
    async (label, answer, expectedStatus) => {
        const onDone = jest.fn();
        const services = createFakeServices();
        services.push.setPermissionStatus('undetermined', answer);
        await renderScreen(<EnableAlertsStep onDone={onDone} />, { services });

        fireEvent.press(screen.getByRole('button', { name: label }));

        await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1));
        expect(await services.push.getPermissionStatus()).toBe(expectedStatus);
    },
);

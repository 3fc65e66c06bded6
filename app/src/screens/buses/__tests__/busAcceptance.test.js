import { fireEvent, screen } from '@testing-library/react-native';

import { buildArrival, buildVehicle, stubBusApi } from '../../../../../dev/testing/busBuilders';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';
import { lightColors } from '../../../theme/colors';

async function openLibraryStop() {
    await renderDeviceApp({ url: 'campusguide://buses' });
    fireEvent.press(await screen.findByRole('button', { name: /^Blue Loop/ }));
    fireEvent.press(await screen.findByRole('button', { name: /^Library East/ }));
    await screen.findByRole('heading', { name: 'Library East' });
    // Mapbox renders its markers only after a layout.
    const layout = { width: 390, height: 844 };
    fireEvent(await screen.findByTestId('campus-map'), 'layout', { nativeEvent: { layout } });
}

test('acceptance 4: a 3-minute-old vehicle is grey, with "Live data delayed"', async () => {
    stubBusApi({
        vehicles: [buildVehicle({ ageS: 180 })],
        arrivals: [buildArrival({ ageS: 180 })],
    });

    await openLibraryStop();

    expect(await screen.findByText('Live data delayed')).toBeOnTheScreen();
    expect(await screen.findByTestId('vehicle-body')).toHaveStyle({
        backgroundColor: lightColors.controlBorder,
    });
});

test('acceptance 5: a stop with an arrival of 1 minute shows "Due"', async () => {
    stubBusApi({ arrivals: [buildArrival({ etaMinutes: 1 })] });

    await openLibraryStop();

    expect(await screen.findByLabelText(/^Blue Loop due/)).toHaveTextContent(/^Due/);
});

import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ModalSheet } from '../ModalSheet';

afterEach(() => jest.restoreAllMocks());

test('ModalSheet calls onClose when Close is pressed', async () => {
    const onClose = jest.fn();
    await renderScreen(<ModalSheet isVisible title="Terms" onClose={onClose} />);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
});

test("ModalSheet consumes Android's back button and calls onClose", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderScreen(<ModalSheet isVisible title="Terms" onClose={onClose} />);
    const [, sheetListener] = addEventListener.mock.calls[0];

    act(() => {
        expect(sheetListener()).toBe(true);
    });
    expect(onClose).toHaveBeenCalledTimes(1);
});

test('ModalSheet hides the screen behind it from screen readers', async () => {
    await renderScreen(
        <>
            <Text>Timetable</Text>
            <ModalSheet isVisible title="Terms" onClose={jest.fn()} />
        </>,
    );

    expect(
        isHiddenFromAccessibility(screen.getByText('Timetable', { includeHiddenElements: true })),
    ).toBe(true);
});

test('ModalSheet does not cover a screen that opens above its own', async () => {
    const { navigation } = await renderScreen(
        <ModalSheet isVisible title="Terms" onClose={jest.fn()} />,
    );

    act(() => navigation.navigate('Alert', { alertId: 'gas-leak' }));

    expect(screen.queryByText('Terms')).toBeNull();
});

test("ModalSheet leaves Android's back button to a screen that opens above its own", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const remove = jest.fn();
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({ remove });
    const { navigation } = await renderScreen(
        <ModalSheet isVisible title="Terms" onClose={jest.fn()} />,
    );

    act(() => navigation.navigate('Alert', { alertId: 'gas-leak' }));

    expect(remove).toHaveBeenCalledTimes(1);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { advanceTime } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { Button } from '../Button';
import { ChipRow } from '../ChipRow';
import { SearchField } from '../SearchField';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';
import { useToast } from '../ToastProvider';

function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
}

test('Button ignores presses while isLoading', async () => {
    const onPress = jest.fn();
    await renderScreen(<Button label="Send" isLoading onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(onPress).not.toHaveBeenCalled();
});

test('ChipRow scrolls its selected chip to the center of the 390 dp window', async () => {
    const options = [{ value: 'harbor', label: 'Harbor Campus' }];
    await renderScreen(
        <ChipRow aria-label="Campus" options={options} value="harbor" onChange={jest.fn()} />,
    );

    fireEvent(screen.getByRole('radio'), 'layout', {
        nativeEvent: { layout: { x: 400, width: 100 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
        expect.objectContaining({ x: 450 - 390 / 2 }),
    );
});

test('SwitchRow toggles when its title is pressed', async () => {
    const onValueChange = jest.fn();
    await renderScreen(<SwitchRow title="Weather" value={false} onValueChange={onValueChange} />);
    fireEvent.press(screen.getByText('Weather'));

    expect(onValueChange).toHaveBeenCalledWith(true);
});

test('SearchField empties its value when Clear is pressed', async () => {
    const onChangeText = jest.fn();
    await renderScreen(
        <SearchField placeholder="Search" value="lib" onChangeText={onChangeText} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
});

test('TextField announces errorMessage to screen readers', async () => {
    await renderScreen(<TextField label="Email" value="" errorMessage="Enter your email" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email');
});

test('a toast disappears after its duration', async () => {
    jest.useFakeTimers();
    await renderScreen(SaveButton);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.queryByText('Saved')).toBeNull();
});

import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { offsetCoordinates } from '../../../../../dev/testing/mapBuilders';
import { getDistanceM } from '../../../lib/geometry';
import { AnimatedMarker } from '../AnimatedMarker';

const START = offsetCoordinates(0, 0);
const Marker = props => <View testID="marker" {...props} />;

/** Renders a marker at START, then sends it `distanceM` east over 10 s. */
function startAnimation(distanceM) {
    const Content = jest.fn(() => null);
    const content = <Content />;
    const buildMarker = coordinates => (
        <AnimatedMarker Marker={Marker} coordinates={coordinates} durationMs={10_000}>
            {content}
        </AnimatedMarker>
    );
    render(buildMarker(START)).rerender(buildMarker(offsetCoordinates(distanceM, 0)));
    return Content;
}

function getDistanceAfter(elapsedMs) {
    act(() => jest.advanceTimersByTime(elapsedMs));
    return getDistanceM(START, screen.getByTestId('marker').props.coordinates);
}

beforeEach(() => jest.useFakeTimers());

describe('AnimatedMarker', () => {
    it('is halfway after half of the duration', () => {
        startAnimation(100);
        expect(getDistanceAfter(5000)).toBeCloseTo(50, 0);
    });

    it('stops at the new coordinates', () => {
        startAnimation(100);
        expect(getDistanceAfter(20_000)).toBeCloseTo(100, 0);
    });

    it('jumps over a long distance', () => {
        startAnimation(1000);
        expect(getDistanceAfter(100)).toBeCloseTo(1000, 0);
    });

    it('does not render its content again during the animation', () => {
        const Content = startAnimation(100);
        getDistanceAfter(5000);
        expect(Content).toHaveBeenCalledTimes(1);
    });
});

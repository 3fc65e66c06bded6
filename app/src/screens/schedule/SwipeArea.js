import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 12;
const MIN_SWIPE_DISTANCE = 56;

/** Calls onSwipe(1) for a swipe to the left and onSwipe(-1) for one to the right. */
export function SwipeArea({ onSwipe, ...viewProps }) {
    const swipeGesture = Gesture.Pan()
        .withTestId('schedule-swipe')
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
        .onEnd(({ translationX }, isSuccessful) => {
            if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
                onSwipe(-Math.sign(translationX));
            }
        });

    return (
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
            <View collapsable={false} {...viewProps} />
        </GestureDetector>
    );
}

SwipeArea.propTypes = {
    onSwipe: PropTypes.func.isRequired,
};

import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MapSheet } from '../../components/MapSheet';

const SNAP_POINTS = ['54%'];
const HEIGHT_DEBOUNCE_MS = 80;

/** Opens to its content's height or its snap point, whichever is lower, and expands from there. */
export function DetailSheet({ onHeightChange, ...sheetProps }) {
    const { height: windowHeight } = useWindowDimensions();
    const animatedPosition = useSharedValue(windowHeight);
    const timeoutRef = useRef(null);

    function reportPosition(position) {
        clearTimeout(timeoutRef.current);
        timeoutRef.current = setTimeout(
            () => onHeightChange(Math.max(0, windowHeight - position)),
            HEIGHT_DEBOUNCE_MS,
        );
    }

    // The sheet's onChange misses a height that changes with the content, at the same snap index.
    useAnimatedReaction(
        () => Math.round(animatedPosition.get()),
        (position, previousPosition) => {
            if (previousPosition !== null && position !== previousPosition) {
                scheduleOnRN(reportPosition, position);
            }
        },
    );
    useEffect(() => () => clearTimeout(timeoutRef.current), []);

    return (
        <MapSheet
            snapPoints={SNAP_POINTS}
            enableDynamicSizing
            animatedPosition={animatedPosition}
            {...sheetProps}
        />
    );
}

DetailSheet.propTypes = {
    onHeightChange: PropTypes.func.isRequired,
};

import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { SheetFrame } from './SheetFrame';
import { useAndroidBack } from './useAndroidBack';

/** A persistent sheet over a map. Without `snapPoints`, it takes the height of its content. */
export function MapSheet({
    snapPoints,
    onClose,
    onHeightChange,
    'aria-label': ariaLabel,
    ...sheetProps
}) {
    const { height: windowHeight } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    useAndroidBack(isFocused ? onClose : undefined);

    // `position` is the distance from the sheet's top inset to its top edge.
    function handleChange(index, position) {
        onHeightChange?.(index < 0 ? 0 : windowHeight - insets.top - spacing.sm - position);
    }

    return (
        <SheetFrame
            snapPoints={snapPoints}
            enableDynamicSizing={!snapPoints}
            enablePanDownToClose={Boolean(onClose)}
            onClose={onClose}
            onChange={handleChange}
            contentLabel={ariaLabel}
            {...sheetProps}
        />
    );
}

MapSheet.propTypes = {
    snapPoints: PropTypes.arrayOf(PropTypes.oneOfType([PropTypes.number, PropTypes.string])),
    onClose: PropTypes.func,
    onHeightChange: PropTypes.func,
    'aria-label': PropTypes.string,
};

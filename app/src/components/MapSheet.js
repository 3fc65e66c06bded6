import PropTypes from 'prop-types';

import { SheetFrame } from './SheetFrame';
import { useAndroidBack } from './useAndroidBack';

/** A persistent sheet over a map. With `onClose`, dragging down or Android's back closes it. */
export function MapSheet({ onClose, 'aria-label': ariaLabel, ...sheetProps }) {
    useAndroidBack(onClose);

    return (
        <SheetFrame
            enablePanDownToClose={Boolean(onClose)}
            onClose={onClose}
            contentLabel={ariaLabel}
            {...sheetProps}
        />
    );
}

MapSheet.propTypes = {
    onClose: PropTypes.func,
    'aria-label': PropTypes.string,
};

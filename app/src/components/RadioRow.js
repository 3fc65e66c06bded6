import PropTypes from 'prop-types';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, trailing, ...rowProps }) {
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            trailing={
                <>
                    {trailing}
                    <Icon
                        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                        size={24}
                        color={isSelected ? 'accentText' : 'controlBorder'}
                    />
                </>
            }
            {...rowProps}
        />
    );
}

RadioRow.propTypes = {
    isSelected: PropTypes.bool.isRequired,
    trailing: PropTypes.node,
};

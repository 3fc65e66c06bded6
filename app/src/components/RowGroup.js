import PropTypes from 'prop-types';
import { Children } from 'react';
import { View } from 'react-native';

import { RowGroupItem } from './RowGroupItem';

export function RowGroup({ children, ...viewProps }) {
    const rows = Children.toArray(children);

    return (
        <View {...viewProps}>
            {rows.map((row, index) => (
                <RowGroupItem
                    key={row.key}
                    isFirst={index === 0}
                    isLast={index === rows.length - 1}
                >
                    {row}
                </RowGroupItem>
            ))}
        </View>
    );
}

RowGroup.propTypes = {
    children: PropTypes.node,
};

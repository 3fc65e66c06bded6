import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryList } from '../../components/QueryList';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../theme/tokens';

const SKELETON_ROW_COUNT = 3;

/** A QueryList of `columnCount` columns with `gap` between its cells. */
export function QueryGrid({ columnCount, gap, cellRadius, renderCell, ...listProps }) {
    const { width: windowWidth } = useWindowDimensions();
    const cellSize = Math.floor(
        (windowWidth - 2 * spacing.lg - (columnCount - 1) * gap) / columnCount,
    );

    return (
        <QueryList
            key={columnCount}
            numColumns={columnCount}
            keyExtractor={item => item.id}
            itemGap={gap}
            pageMargin={spacing.lg - gap / 2}
            renderItem={({ item, index }) => (
                <View style={{ paddingHorizontal: gap / 2 }}>{renderCell(item, index)}</View>
            )}
            skeleton={
                <View style={[styles.skeleton, { gap }]}>
                    {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
                        <Skeleton
                            key={index}
                            width={cellSize}
                            height={cellSize}
                            radius={cellRadius}
                        />
                    ))}
                </View>
            }
            {...listProps}
        />
    );
}

QueryGrid.propTypes = {
    columnCount: PropTypes.number.isRequired,
    gap: PropTypes.number.isRequired,
    cellRadius: PropTypes.number.isRequired,
    renderCell: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});

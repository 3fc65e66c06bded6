import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount = 6 }) {
    return (
        <RowGroup>
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={styles.row}>
                    <Skeleton width={40} height={40} radius={radii.md} />
                    <View style={styles.lines}>
                        <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
                        <Skeleton width="40%" height={10} />
                    </View>
                </View>
            ))}
        </RowGroup>
    );
}

ListSkeleton.propTypes = {
    rowCount: PropTypes.number,
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    lines: { flex: 1, gap: spacing.sm },
});

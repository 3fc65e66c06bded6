import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { Skeleton } from './Skeleton';

const LINE_WIDTHS = ['100%', '96%', '100%', '92%', '60%'];

/** The outline of a detail screen: a lead block, a title and a paragraph. */
export function DetailSkeleton({ blockHeight }) {
    return (
        <View style={styles.skeleton}>
            <Skeleton height={blockHeight} radius={radii.card} />
            <Skeleton width="80%" height={28} />
            {LINE_WIDTHS.map((width, index) => (
                <Skeleton key={index} width={width} height={14} />
            ))}
        </View>
    );
}

DetailSkeleton.propTypes = {
    blockHeight: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    skeleton: { gap: spacing.lg },
});

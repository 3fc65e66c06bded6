import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { Skeleton } from './Skeleton';

export function CardSkeleton({ count = 1, height = 120 }) {
    return (
        <View style={styles.cards}>
            {Array.from({ length: count }, (_, index) => (
                <Skeleton key={index} height={height} radius={radii.card} />
            ))}
        </View>
    );
}

CardSkeleton.propTypes = {
    count: PropTypes.number,
    height: PropTypes.number,
};

const styles = StyleSheet.create({
    cards: { gap: spacing.md },
});

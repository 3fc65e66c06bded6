import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';

export function ScheduleSkeleton() {
    return (
        <View style={styles.skeleton}>
            <View style={styles.chips}>
                <Skeleton width={56} height={MIN_TOUCH_SIZE} radius={radii.pill} />
                <Skeleton width={68} height={MIN_TOUCH_SIZE} radius={radii.pill} />
            </View>
            <Skeleton width="100%" height={520} radius={radii.card} />
        </View>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.md },
    chips: { flexDirection: 'row', gap: spacing.sm },
});

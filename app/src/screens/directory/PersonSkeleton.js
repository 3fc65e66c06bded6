import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '../../components/ListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/tokens';
import { PERSON_AVATAR_SIZE } from './PersonHeader';

export function PersonSkeleton() {
    return (
        <>
            <View style={styles.header}>
                <Skeleton
                    width={PERSON_AVATAR_SIZE}
                    height={PERSON_AVATAR_SIZE}
                    radius={radii.pill}
                />
                <Skeleton width="55%" height={22} />
                <Skeleton width="40%" height={14} />
            </View>
            <ListSkeleton rowCount={3} />
        </>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xxl },
});

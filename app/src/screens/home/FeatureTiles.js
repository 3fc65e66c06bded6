import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { fontFamilies, spacing } from '../../theme/tokens';

const TILES = [
    { routeName: 'Map', icon: 'map-outline' },
    { routeName: 'Buses', icon: 'bus-outline' },
    { routeName: 'Schedule', icon: 'calendar-outline' },
    { routeName: 'Parking', icon: 'car-outline' },
    { routeName: 'Directory', icon: 'people-outline' },
    { routeName: 'News', icon: 'newspaper-outline' },
    { routeName: 'Events', icon: 'ticket-outline' },
    { routeName: 'Photos', icon: 'images-outline' },
    { routeName: 'Weather', icon: 'partly-sunny-outline' },
    { routeName: 'Emergency', icon: 'shield-outline', tone: 'error' },
];

const MAX_COLUMN_COUNT = 5;
// The width of the longest label at a font scale of 1.
const LABEL_WIDTH = 61;

export const FeatureTiles = memo(function FeatureTiles() {
    const navigation = useNavigation();
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const fittingColumnCount = Math.floor((windowWidth - spacing.md) / (LABEL_WIDTH * fontScale));
    const columnCount = Math.max(2, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
    const tileSize = useIsNarrowScreen() ? 48 : 54;

    return (
        <View style={styles.grid}>
            {TILES.map(({ routeName, icon, tone }) => (
                <Touchable
                    key={routeName}
                    onPress={() => navigation.navigate(routeName)}
                    style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
                >
                    <IconTile icon={icon} tone={tone} size={tileSize} />
                    <AppText variant="caption" numberOfLines={1} style={styles.label}>
                        {routeName}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.md,
        marginHorizontal: spacing.md / 2 - spacing.lg,
        marginVertical: spacing.xs,
    },
    tile: { alignItems: 'center', gap: 6 },
    label: { fontFamily: fontFamilies.semiBold },
});

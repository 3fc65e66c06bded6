import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Placeholder } from '../../components/Placeholder';
import { RemoteImage } from '../../components/RemoteImage';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useAlbums } from '../../hooks/useAlbums';
import { formatCount } from '../../lib/text';
import { radii, spacing } from '../../theme/tokens';
import { QueryGrid } from './QueryGrid';

export function PhotosScreen() {
    const navigation = useNavigation();
    const query = useAlbums();
    const isLargeText = useIsLargeText();

    function renderAlbum(album) {
        const [coverPhoto] = album.photos;
        return (
            <Touchable
                onPress={() => navigation.navigate('Album', { albumId: album.id })}
                style={styles.album}
            >
                <RemoteImage
                    uri={coverPhoto?.thumbnailUrl}
                    fallbackUri={coverPhoto?.url}
                    placeholderIcon="images-outline"
                    style={styles.cover}
                />
                <AppText variant="rowTitle" numberOfLines={2}>
                    {album.title}
                </AppText>
                <AppText variant="secondary">{formatCount(album.photos.length, 'photo')}</AppText>
            </Touchable>
        );
    }

    return (
        <Screen title="Photos">
            <QueryGrid
                query={query}
                subject="the albums"
                items={query.data ?? []}
                columnCount={isLargeText ? 1 : 2}
                gap={spacing.md}
                cellRadius={radii.card}
                renderCell={renderAlbum}
                empty={
                    <Placeholder
                        icon="images-outline"
                        title="No photos yet"
                        hint="Albums from around campus will appear here. Pull down to check again."
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    album: { paddingBottom: spacing.xs },
    cover: { aspectRatio: 1, marginBottom: spacing.sm, borderRadius: radii.card },
});

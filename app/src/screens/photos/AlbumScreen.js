import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Placeholder } from '../../components/Placeholder';
import { RemoteImage } from '../../components/RemoteImage';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useAlbum } from '../../hooks/useAlbums';
import { formatCount } from '../../lib/text';
import { radii, spacing } from '../../theme/tokens';
import { QueryGrid } from './QueryGrid';

export function AlbumScreen() {
    const navigation = useNavigation();
    const { albumId } = useRoute().params;
    const query = useAlbum(albumId);
    const album = query.data;

    function renderPhoto(photo, index) {
        return (
            <Touchable
                aria-label={photo.caption || `Photo ${index + 1}`}
                onPress={() => navigation.navigate('PhotoViewer', { albumId, photoId: photo.id })}
            >
                <RemoteImage
                    uri={photo.thumbnailUrl}
                    fallbackUri={photo.url}
                    style={styles.photo}
                />
            </Touchable>
        );
    }

    return (
        <Screen title="Album">
            <QueryGrid
                query={query}
                subject="this album"
                items={album?.photos ?? []}
                columnCount={3}
                gap={spacing.xs}
                cellRadius={radii.sm}
                renderCell={renderPhoto}
                header={
                    album && (
                        <View style={styles.header}>
                            <AppText role="heading" aria-level={2} variant="heading">
                                {album.title}
                            </AppText>
                            <AppText variant="secondary">
                                {formatCount(album.photos.length, 'photo')}
                            </AppText>
                        </View>
                    )
                }
                empty={
                    <Placeholder
                        icon="images-outline"
                        title={album ? 'No photos yet' : 'Album unavailable'}
                        hint={album ? 'This album is empty.' : 'This album is no longer published.'}
                        actionLabel="See all albums"
                        onActionPress={() => navigation.popTo('Photos')}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: spacing.xs / 2 },
    photo: { aspectRatio: 1, borderRadius: radii.sm },
});

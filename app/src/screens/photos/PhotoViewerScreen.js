import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { CardSkeleton } from '../../components/CardSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryScrollView } from '../../components/QueryScrollView';
import { Screen } from '../../components/Screen';
import { useAlbum } from '../../hooks/useAlbums';
import { darkTheme } from '../../theme/themes';
import { AppearanceContext } from '../../theme/useAppTheme';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { albumId, photoId } = useRoute().params;
    const query = useAlbum(albumId);
    const photoIndex = query.data?.photos.findIndex(photo => photo.id === photoId) ?? -1;

    if (photoIndex === -1) {
        return (
            <Screen title="Photo">
                <QueryScrollView
                    query={query}
                    subject="this photo"
                    skeleton={<CardSkeleton height={320} />}
                >
                    {() => (
                        <Placeholder
                            icon="image-outline"
                            title="Photo unavailable"
                            hint="This photo is no longer published."
                            actionLabel="See all albums"
                            onActionPress={() => navigation.popTo('Photos')}
                        />
                    )}
                </QueryScrollView>
            </Screen>
        );
    }
    return (
        <AppearanceContext.Provider value={darkTheme}>
            {isFocused && <StatusBar style="light" />}
            <PhotoViewer
                key={`${photoId}:${query.data.photos.length}`}
                photos={query.data.photos}
                initialIndex={photoIndex}
            />
        </AppearanceContext.Provider>
    );
}

import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { RoundButton } from '../../components/RoundButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSharing } from '../../hooks/useSharing';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { FittedPhoto } from './FittedPhoto';
import { photoPropType } from './photoPropType';

const renderPhoto = photo => <FittedPhoto photo={photo} />;

export function PhotoViewer({ photos, initialIndex }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isOnline = useIsOnline();
    const { isSharing, sharePhoto } = useSharing();
    const galleryRef = useRef(null);
    const [index, setIndex] = useState(initialIndex);
    const photo = photos[index];
    const barStyle = [styles.bar, { backgroundColor: colors.overlay }];

    function showPhoto(nextIndex) {
        galleryRef.current.setIndex(nextIndex);
        setIndex(nextIndex);
    }

    return (
        <View style={[styles.viewer, { backgroundColor: colors.viewerBackground }]}>
            <View style={[barStyle, { top: 0, paddingTop: insets.top + spacing.sm }]}>
                <BackButton />
                <AppText role="heading" aria-live="polite" variant="cardTitle" style={styles.text}>
                    {index + 1} of {photos.length}
                </AppText>
                <RoundButton
                    icon={isSharing ? 'hourglass-outline' : 'share-outline'}
                    aria-label="Share photo"
                    disabled={!isOnline || isSharing}
                    onPress={() => sharePhoto(photo)}
                />
            </View>
            <Gallery
                ref={galleryRef}
                data={photos}
                keyExtractor={item => item.id}
                renderItem={renderPhoto}
                initialIndex={initialIndex}
                onIndexChange={setIndex}
                windowSize={3}
                gap={spacing.lg}
            />
            <View style={[barStyle, { bottom: 0, paddingBottom: insets.bottom + spacing.md }]}>
                <RoundButton
                    icon="arrow-back"
                    aria-label="Previous photo"
                    disabled={index === 0}
                    onPress={() => showPhoto(index - 1)}
                />
                <View style={styles.caption}>
                    <AppText numberOfLines={6} style={styles.centered}>
                        {photo.caption}
                    </AppText>
                    {!isOnline && (
                        <AppText variant="secondary" style={styles.centered}>
                            {"You're offline, so sharing is off."}
                        </AppText>
                    )}
                </View>
                <RoundButton
                    icon="arrow-forward"
                    aria-label="Next photo"
                    disabled={index === photos.length - 1}
                    onPress={() => showPhoto(index + 1)}
                />
            </View>
        </View>
    );
}

PhotoViewer.propTypes = {
    photos: PropTypes.arrayOf(photoPropType).isRequired,
    initialIndex: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    viewer: { flex: 1 },
    bar: {
        position: 'absolute',
        left: 0,
        right: 0,
        zIndex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    text: { flex: 1, textAlign: 'center' },
    caption: { flex: 1 },
    centered: { textAlign: 'center' },
});

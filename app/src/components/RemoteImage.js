import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { stylePropType } from './propTypes';

/** A disk-cached image. A missing or broken `uri` shows a placeholder of the size set by `style`. */
export function RemoteImage({
    uri,
    alt = '',
    placeholderIcon = 'image-outline',
    contentFit = 'cover',
    style,
}) {
    const { colors } = useAppTheme();
    // Stores the URI, not a flag, because list cells are recycled with other images.
    const [failedUri, setFailedUri] = useState(null);
    const hasImage = Boolean(uri) && uri !== failedUri;

    return (
        <View style={[styles.frame, { backgroundColor: colors.skeleton }, style]}>
            {hasImage ? (
                <Image
                    testID="remote-image"
                    source={{ uri }}
                    recyclingKey={uri}
                    accessible={alt !== ''}
                    accessibilityLabel={alt}
                    contentFit={contentFit}
                    cachePolicy="memory-disk"
                    onError={() => setFailedUri(uri)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <View testID="image-placeholder">
                    <Icon name={placeholderIcon} size={28} color="controlBorder" />
                </View>
            )}
        </View>
    );
}

RemoteImage.propTypes = {
    uri: PropTypes.string,
    alt: PropTypes.string,
    placeholderIcon: PropTypes.string,
    contentFit: PropTypes.oneOf(['cover', 'contain']),
    style: stylePropType,
};

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

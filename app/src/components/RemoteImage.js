import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { stylePropType } from './propTypes';

/**
 * A disk-cached image. When `uri` and `fallbackUri` are missing or broken, it shows a placeholder
 * of the size set by `style`.
 */
export function RemoteImage({
    uri,
    fallbackUri,
    alt = '',
    placeholderIcon = 'image-outline',
    contentFit = 'cover',
    onLoad,
    style,
}) {
    const { colors } = useAppTheme();
    const isOnline = useIsOnline();
    // Failures are stored by URI, because list cells are recycled, and expire on reconnecting.
    const [failures, setFailures] = useState([]);
    const hasFailed = candidateUri =>
        failures.some(failure => failure.uri === candidateUri && (failure.wasOnline || !isOnline));
    const shownUri = [uri, fallbackUri].find(
        candidateUri => candidateUri && !hasFailed(candidateUri),
    );

    return (
        <View style={[styles.frame, { backgroundColor: colors.skeleton }, style]}>
            {shownUri ? (
                <Image
                    testID="remote-image"
                    source={{ uri: shownUri }}
                    recyclingKey={shownUri}
                    accessible={alt !== ''}
                    accessibilityLabel={alt}
                    contentFit={contentFit}
                    cachePolicy="memory-disk"
                    onLoad={onLoad}
                    onError={() =>
                        setFailures([...failures, { uri: shownUri, wasOnline: isOnline }])
                    }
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
    fallbackUri: PropTypes.string,
    alt: PropTypes.string,
    placeholderIcon: PropTypes.string,
    contentFit: PropTypes.oneOf(['cover', 'contain']),
    onLoad: PropTypes.func,
    style: stylePropType,
};

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

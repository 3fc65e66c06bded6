import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { RemoteImage } from '../../components/RemoteImage';
import { useAppTheme } from '../../theme/useAppTheme';
import { photoPropType } from './photoPropType';

const DEFAULT_ASPECT_RATIO = 3 / 2;

/** A photo sized to its own aspect ratio, so that zooming and panning stop at its edges. */
export function FittedPhoto({ photo }) {
    const { colors } = useAppTheme();
    const { width, height } = useWindowDimensions();
    const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

    return (
        <RemoteImage
            uri={photo.url}
            fallbackUri={photo.thumbnailUrl}
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[
                fitContainer(aspectRatio, { width, height }),
                { backgroundColor: colors.surface },
            ]}
        />
    );
}

FittedPhoto.propTypes = {
    photo: photoPropType.isRequired,
};

import PropTypes from 'prop-types';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampusCamera } from '../../hooks/useCampusCamera';
import { useAppTheme } from '../../theme/useAppTheme';
import { CampusMapContent } from './CampusMapContent';
import { cameraPropType } from './mapPropTypes';

/**
 * The full-screen map of one campus. Without `camera` it shows the campus's center. The other
 * props are those of CampusMapContent.
 */
export function CampusMapView({ campusId, camera, ...contentProps }) {
    const { colors } = useAppTheme();
    const campusCamera = useCampusCamera(campusId);
    const activeCamera = camera ?? campusCamera;
    // The map is slow to mount, so the screen's controls and sheet are drawn first.
    const isMapMounted = useDeferredValue(true, false);

    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.map.land }]}>
            {isMapMounted && activeCamera && (
                <CampusMapContent campusId={campusId} camera={activeCamera} {...contentProps} />
            )}
        </View>
    );
}

CampusMapView.propTypes = {
    campusId: PropTypes.string,
    camera: cameraPropType,
};

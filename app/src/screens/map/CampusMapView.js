import PropTypes from 'prop-types';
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

    return (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.map.land }]}>
            {activeCamera && (
                <CampusMapContent campusId={campusId} camera={activeCamera} {...contentProps} />
            )}
        </View>
    );
}

CampusMapView.propTypes = {
    campusId: PropTypes.string,
    camera: cameraPropType,
};

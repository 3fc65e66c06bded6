import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBuildings } from '../../hooks/useBuildings';
import { useCampusLayer } from '../../hooks/useCampusLayer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMapSources } from '../../hooks/useMapSources';
import { useMapViewport } from '../../hooks/useMapViewport';
import { useServices } from '../../hooks/useServices';
import { findPressTarget } from '../../lib/mapPress';
import { useAppTheme } from '../../theme/useAppTheme';
import { AnimatedMarker } from './AnimatedMarker';
import { LocationDot } from './LocationDot';
import { ATTRIBUTION_HEIGHT, MapAttribution } from './MapAttribution';
import { MapLabels } from './MapLabels';
import {
    cameraPropType,
    coordinatesPropType,
    overlayPropType,
    parkingLotPropType,
} from './mapPropTypes';

const NO_ITEMS = [];
const LOCATION_ANIMATION_DURATION_MS = 1000;

// The camera ignores the part of an expanded sheet beyond this fraction of the map's height.
const MAX_BOTTOM_INSET_FRACTION = 0.55;

export function CampusMapContent({
    campusId,
    camera,
    insets,
    overlay,
    userFix,
    parkingLots = NO_ITEMS,
    selectedId,
    onBuildingPress,
    onParkingLotPress,
    onBackgroundPress,
    onGesture,
}) {
    const { MapCanvas } = useServices();
    const { colors, isDark } = useAppTheme();
    const isOnline = useIsOnline();
    const size = useWindowDimensions();
    const { data: campusLayer } = useCampusLayer(campusId);
    const { data: allBuildings = NO_ITEMS } = useBuildings();
    const buildings = useMemo(
        () => allBuildings.filter(building => building.campusId === campusId),
        [allBuildings, campusId],
    );

    const { lines = NO_ITEMS, points = NO_ITEMS, onPointPress } = overlay ?? {};
    const { sources, textSource, pins, footprints } = useMapSources({
        campusFeatures: campusLayer?.features ?? NO_ITEMS,
        buildings,
        parkingLots,
        lines,
        points,
        selectedId,
    });

    const bottom = Math.min(insets.bottom, size.height * MAX_BOTTOM_INSET_FRACTION);
    const { targetViewport, visibleViewport, handleViewportChange } = useMapViewport({
        camera,
        size,
        insets: { top: insets.top, bottom },
        onGesture,
    });

    function handlePress(coordinates) {
        const target = findPressTarget(
            { coordinates, zoom: visibleViewport.zoom },
            { points, buildings: onBuildingPress ? buildings : NO_ITEMS, parkingLots, footprints },
        );
        const handlers = {
            point: onPointPress,
            building: onBuildingPress,
            parkingLot: onParkingLotPress,
        };
        if (target) {
            handlers[target.type]?.(target.item);
        } else {
            onBackgroundPress?.();
        }
    }

    const renderMarkers = ({ Marker, hasGlyphs }) => (
        <>
            {!hasGlyphs && <MapLabels Marker={Marker} pins={pins} viewport={visibleViewport} />}
            {overlay?.renderMarkers?.(Marker)}
            {userFix && (
                <AnimatedMarker
                    Marker={Marker}
                    coordinates={userFix.coordinates}
                    durationMs={LOCATION_ANIMATION_DURATION_MS}
                >
                    <LocationDot />
                </AnimatedMarker>
            )}
        </>
    );

    return (
        <>
            <MapCanvas
                sources={sources}
                textSource={textSource}
                viewport={targetViewport}
                backgroundColor={colors.map.land}
                isDark={isDark}
                isOnline={isOnline}
                ornamentBottom={insets.bottom + ATTRIBUTION_HEIGHT}
                renderMarkers={renderMarkers}
                onPress={handlePress}
                onViewportChange={handleViewportChange}
            />
            {campusLayer?.attribution && (
                <MapAttribution text={campusLayer.attribution} bottom={insets.bottom} />
            )}
        </>
    );
}

CampusMapContent.propTypes = {
    campusId: PropTypes.string,
    /** Applied whenever its identity changes. */
    camera: cameraPropType.isRequired,
    /** The heights, in dp, that the screen's own controls cover. */
    insets: PropTypes.shape({
        top: PropTypes.number.isRequired,
        bottom: PropTypes.number.isRequired,
    }).isRequired,
    overlay: overlayPropType,
    userFix: PropTypes.shape({ coordinates: coordinatesPropType.isRequired }),
    parkingLots: PropTypes.arrayOf(parkingLotPropType),
    /** The id of the building or parking lot to highlight. */
    selectedId: PropTypes.string,
    onBuildingPress: PropTypes.func,
    onParkingLotPress: PropTypes.func,
    onBackgroundPress: PropTypes.func,
    onGesture: PropTypes.func,
};

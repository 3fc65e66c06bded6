import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { queryPropType } from '../../components/propTypes';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { useUserLocation } from '../../hooks/useUserLocation';
import { CampusMapView } from '../map/CampusMapView';
import { DetailSheet } from '../map/DetailSheet';
import { MapBackButton } from '../map/MapBackButton';
import { cameraPropType } from '../map/mapPropTypes';
import { MissingDetail } from '../map/MissingDetail';
import { busRoutePropType } from './busPropTypes';
import { useBusOverlay } from './useBusOverlay';

/** A map of `busRoutes` under a sheet. Without `children`, the sheet says why `subject` is missing. */
export function BusMapLayout({
    query,
    subject,
    busRoutes,
    camera,
    selectedStopId,
    onStopPress,
    onBackgroundPress,
    children,
}) {
    const selectedCampusId = useSelectedCampusId();
    const { fix } = useUserLocation();
    const { top } = useSafeAreaInsets();
    const [sheetHeight, setSheetHeight] = useState(0);
    const overlay = useBusOverlay({ network: query.data, busRoutes, selectedStopId, onStopPress });

    return (
        <View style={styles.screen}>
            <CampusMapView
                campusId={busRoutes[0]?.campusId ?? selectedCampusId}
                camera={camera}
                insets={{ top, bottom: sheetHeight }}
                overlay={overlay}
                userFix={fix}
                onBackgroundPress={onBackgroundPress}
            />
            <MapBackButton />
            {/* Each stop gets a new sheet, which opens scrolled to its arrivals. */}
            <DetailSheet key={selectedStopId} aria-label={subject} onHeightChange={setSheetHeight}>
                {children ? (
                    <>
                        <QueryStatusBar query={query} />
                        {children}
                    </>
                ) : (
                    <MissingDetail query={query} subject={subject} />
                )}
            </DetailSheet>
        </View>
    );
}

BusMapLayout.propTypes = {
    query: queryPropType.isRequired,
    subject: PropTypes.string.isRequired,
    busRoutes: PropTypes.arrayOf(busRoutePropType).isRequired,
    camera: cameraPropType,
    selectedStopId: PropTypes.string,
    onStopPress: PropTypes.func.isRequired,
    onBackgroundPress: PropTypes.func,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
});

import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapSelection } from '../../hooks/useMapSelection';
import { useSelectionCamera } from '../../hooks/useSelectionCamera';
import { useUserLocation } from '../../hooks/useUserLocation';
import { CampusMapView } from './CampusMapView';
import { DetailSheet } from './DetailSheet';
import { MapBackButton } from './MapBackButton';

/** A stack screen's map, centered on `selection`, under a sheet that holds `children`. */
export function SelectionMapLayout({ selection, sheetLabel, children, ...mapProps }) {
    const { campusId, selectedItem, visibleParkingLots } = useMapSelection(selection);
    const [camera] = useSelectionCamera(campusId, selectedItem);
    const { fix } = useUserLocation();
    const { top } = useSafeAreaInsets();
    const [sheetHeight, setSheetHeight] = useState(0);

    return (
        <View style={styles.screen}>
            <CampusMapView
                campusId={campusId}
                camera={camera}
                insets={{ top, bottom: sheetHeight }}
                userFix={fix}
                parkingLots={visibleParkingLots}
                selectedId={selectedItem?.id}
                {...mapProps}
            />
            <MapBackButton />
            <DetailSheet aria-label={sheetLabel} onHeightChange={setSheetHeight}>
                {children}
            </DetailSheet>
        </View>
    );
}

SelectionMapLayout.propTypes = {
    selection: PropTypes.shape({
        buildingId: PropTypes.string,
        parkingLotId: PropTypes.string,
    }).isRequired,
    sheetLabel: PropTypes.string.isRequired,
    children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
});

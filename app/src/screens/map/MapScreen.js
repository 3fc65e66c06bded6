import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { useBottomInset } from '../../components/useBottomInset';
import { useCampusCamera } from '../../hooks/useCampusCamera';
import { useMapPreferences } from '../../hooks/useMapPreferences';
import { useMapSelection } from '../../hooks/useMapSelection';
import { useSelectionCamera } from '../../hooks/useSelectionCamera';
import { useUserLocation } from '../../hooks/useUserLocation';
import { buildCloseUpCamera } from '../../lib/mapCamera';
import { BuildingSearch } from '../buildings/BuildingSearch';
import { LiveBusNotice } from '../buses/LiveBusNotice';
import { useLiveBusOverlay } from '../buses/useLiveBusOverlay';
import { CampusMapView } from './CampusMapView';
import { LayerChips } from './LayerChips';
import { LocateButton } from './LocateButton';
import { MapButtonColumn } from './MapButtonColumn';
import { MapHeader } from './MapHeader';
import { MapStatusNotice } from './MapStatusNotice';
import { SearchButton } from './SearchButton';
import { SelectionSheet } from './SelectionSheet';

export function MapScreen() {
    const navigation = useNavigation();
    // The selection lives in the route's params, so other screens and links can set it.
    const { buildingId, parkingLotId } = useRoute().params ?? {};
    const { campusId, selectedItem, visibleParkingLots } = useMapSelection({
        buildingId,
        parkingLotId,
    });
    const { areBusesVisible } = useMapPreferences();
    const busOverlay = useLiveBusOverlay({ campusId, isEnabled: areBusesVisible });
    const { fix } = useUserLocation();
    const campusCamera = useCampusCamera(campusId);
    const [camera, setCamera] = useSelectionCamera(campusId, selectedItem);
    const [isSearching, setIsSearching] = useState(false);
    const [headerHeight, setHeaderHeight] = useState(0);
    const [sheetHeight, setSheetHeight] = useState(0);

    const hasSelection = Boolean(buildingId || parkingLotId);
    const bottom = Math.max(useBottomInset(), hasSelection ? sheetHeight : 0);
    const isTabBarHidden = hasSelection || isSearching;
    useLayoutEffect(() => {
        navigation.setOptions({ tabBarStyle: { display: isTabBarHidden ? 'none' : 'flex' } });
    }, [navigation, isTabBarHidden]);

    function setSelection(selection) {
        navigation.setParams({ buildingId: undefined, parkingLotId: undefined, ...selection });
        setIsSearching(false);
    }
    const selectBuilding = building => setSelection({ buildingId: building.id });
    const clearSelection = () => setSelection({});

    return (
        <View style={styles.fill}>
            <View aria-hidden={isSearching} style={styles.fill}>
                <CampusMapView
                    campusId={campusId}
                    camera={camera}
                    insets={{ top: headerHeight, bottom }}
                    overlay={busOverlay}
                    userFix={fix}
                    parkingLots={visibleParkingLots}
                    selectedId={selectedItem?.id}
                    onBuildingPress={selectBuilding}
                    onParkingLotPress={parkingLot => setSelection({ parkingLotId: parkingLot.id })}
                    onBackgroundPress={clearSelection}
                />
                {!isSearching && (
                    <>
                        <MapHeader onHeightChange={setHeaderHeight}>
                            <SearchButton onPress={() => setIsSearching(true)} />
                            <LayerChips campusId={campusId} onCameraChange={setCamera} />
                            {!hasSelection && <MapStatusNotice campusId={campusId} />}
                            {areBusesVisible && !hasSelection && (
                                <LiveBusNotice campusId={campusId} />
                            )}
                        </MapHeader>
                        <MapButtonColumn bottom={bottom}>
                            {campusCamera && !hasSelection && (
                                <RoundButton
                                    icon="school-outline"
                                    aria-label="Show the campus"
                                    isFloating
                                    onPress={() => setCamera({ ...campusCamera })}
                                />
                            )}
                            <LocateButton
                                userFix={fix}
                                onLocate={coordinates => setCamera(buildCloseUpCamera(coordinates))}
                            />
                        </MapButtonColumn>
                        {hasSelection && (
                            <SelectionSheet
                                buildingId={buildingId}
                                parkingLotId={parkingLotId}
                                onClose={clearSelection}
                                onHeightChange={setSheetHeight}
                            />
                        )}
                    </>
                )}
            </View>
            {isSearching && (
                <BuildingSearch
                    campusId={campusId}
                    onSelect={selectBuilding}
                    onClose={() => setIsSearching(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

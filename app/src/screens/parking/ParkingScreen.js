import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardSkeleton } from '../../components/CardSkeleton';
import { ChipRow } from '../../components/ChipRow';
import { Placeholder } from '../../components/Placeholder';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useParkingLots } from '../../hooks/useParkingLots';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { spacing } from '../../theme/tokens';
import { CampusChip } from '../campuses/CampusChip';
import { ParkingLotSummary } from './ParkingLotSummary';

export function ParkingScreen() {
    const navigation = useNavigation();
    const campusId = useSelectedCampusId();
    const query = useParkingLots();
    const [chosenPermitType, setChosenPermitType] = useState(null);

    const campusLots = (query.data ?? []).filter(lot => lot.campusId === campusId);
    const permitTypes = [...new Set(campusLots.flatMap(lot => lot.permitTypes))].sort();
    const permitType = permitTypes.includes(chosenPermitType) ? chosenPermitType : null;
    const visibleLots = campusLots.filter(
        lot => permitType === null || lot.permitTypes.includes(permitType),
    );

    const renderLot = ({ item: lot }) => (
        <Card role="group" aria-label={lot.name}>
            <ParkingLotSummary parkingLot={lot} walkLabel="Walk">
                <Button
                    variant="secondary"
                    label="Map"
                    icon="map-outline"
                    aria-label={`Map: ${lot.name}`}
                    style={styles.mapButton}
                    onPress={() => navigation.navigate('ParkingLot', { parkingLotId: lot.id })}
                />
            </ParkingLotSummary>
        </Card>
    );

    return (
        <Screen title="Parking" headerActions={<CampusChip />}>
            {permitTypes.length > 1 && (
                <ChipRow
                    aria-label="Permit"
                    options={[
                        { value: null, label: 'All' },
                        ...permitTypes.map(type => ({ value: type, label: type })),
                    ]}
                    value={permitType}
                    onChange={setChosenPermitType}
                />
            )}
            <QueryList
                query={query}
                subject="the parking lots"
                items={visibleLots}
                keyExtractor={lot => lot.id}
                renderItem={renderLot}
                itemGap={spacing.md}
                skeleton={<CardSkeleton count={3} height={200} />}
                empty={
                    <Placeholder
                        icon="car-outline"
                        title="No parking lots listed"
                        hint="This campus has no parking information yet. Choose another campus to see its lots."
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    mapButton: { flexGrow: 1 },
});

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Button } from '../../components/Button';
import { useBuilding } from '../../hooks/useBuilding';
import { BuildingSummary } from '../buildings/BuildingSummary';
import { DetailSheet } from '../map/DetailSheet';
import { endpointPropType } from './directionsPropTypes';

export function ArrivalSheet({ destination, onHeightChange }) {
    const navigation = useNavigation();
    const { data: building } = useBuilding(destination.buildingId);

    return (
        <DetailSheet aria-label="Destination" onHeightChange={onHeightChange}>
            {building && <BuildingSummary building={building} />}
            <Button label="Done" onPress={() => navigation.goBack()} />
        </DetailSheet>
    );
}

ArrivalSheet.propTypes = {
    destination: endpointPropType.isRequired,
    onHeightChange: PropTypes.func.isRequired,
};

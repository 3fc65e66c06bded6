import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { Button } from '../../components/Button';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Opens walking directions to `destination`. It is disabled offline, since the server routes. */
export function DirectionsButton({ destination, onBeforeNavigate, ...buttonProps }) {
    const navigation = useNavigation();
    const isOnline = useIsOnline();

    function openDirections() {
        onBeforeNavigate?.();
        navigation.navigate('Directions', destination);
    }

    return (
        <Button
            label="Directions"
            icon="navigate"
            disabled={!isOnline}
            onPress={openDirections}
            {...buttonProps}
        />
    );
}

DirectionsButton.propTypes = {
    destination: PropTypes.shape({
        buildingId: PropTypes.string,
        parkingLotId: PropTypes.string,
    }).isRequired,
    onBeforeNavigate: PropTypes.func,
};

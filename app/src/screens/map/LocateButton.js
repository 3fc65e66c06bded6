import PropTypes from 'prop-types';
import { useState } from 'react';
import { RoundButton } from '../../components/RoundButton';
import { useToast } from '../../components/ToastProvider';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useServices } from '../../hooks/useServices';
import { FIRST_FIX_TIMEOUT_MS } from '../../hooks/useUserLocation';
import { isFixUsable } from '../../lib/locationFixes';
import { coordinatesPropType } from './mapPropTypes';

/** Resolves to null when the device fails or gives no fix within FIRST_FIX_TIMEOUT_MS. */
function waitForFix(location) {
    return new Promise(resolve => {
        const timeoutId = setTimeout(() => resolve(null), FIRST_FIX_TIMEOUT_MS);
        location
            .getCurrentFix()
            .then(resolve, () => resolve(null))
            .finally(() => clearTimeout(timeoutId));
    });
}

/** Asks for the location permission if needed, then calls `onLocate` with the user's position. */
export function LocateButton({ userFix, onLocate }) {
    const { linking, location } = useServices();
    const { requestPermission } = useLocationPermission();
    const showToast = useToast();
    const [isLocating, setIsLocating] = useState(false);

    async function handlePress() {
        const { status } = await requestPermission();
        if (status !== 'granted') {
            showToast('Location is off for Campus Guide', {
                actionLabel: 'Settings',
                onActionPress: linking.openSettings,
            });
            return;
        }
        setIsLocating(true);
        const fix = userFix ?? (await waitForFix(location));
        setIsLocating(false);
        if (fix && isFixUsable(fix)) {
            onLocate(fix.coordinates);
        } else {
            showToast("Can't find your location");
        }
    }

    return (
        <RoundButton
            icon="locate"
            aria-label="Show my location"
            aria-busy={isLocating}
            isSelected={isLocating}
            isFloating
            onPress={handlePress}
        />
    );
}

LocateButton.propTypes = {
    userFix: PropTypes.shape({ coordinates: coordinatesPropType.isRequired }),
    onLocate: PropTypes.func.isRequired,
};

import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useState } from 'react';
import { RoundButton } from '../../components/RoundButton';
import { useToast } from '../../components/ToastProvider';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useServices } from '../../hooks/useServices';
import { coordinatesPropType } from './mapPropTypes';

/** Asks for the location permission if needed, then calls `onLocate` with the first fix. */
export function LocateButton({ userLocation: { fix, isUnavailable, retry }, onLocate }) {
    const { linking } = useServices();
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
        if (isUnavailable) {
            retry();
        }
        setIsLocating(true);
    }

    const finishLocating = useEffectEvent(() => {
        setIsLocating(false);
        if (fix) {
            onLocate(fix.coordinates);
        } else {
            showToast("Can't find your location");
        }
    });
    const hasResult = isLocating && (fix !== null || isUnavailable);
    useEffect(() => {
        if (hasResult) {
            finishLocating();
        }
    }, [hasResult]);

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
    userLocation: PropTypes.shape({
        fix: PropTypes.shape({ coordinates: coordinatesPropType.isRequired }),
        isUnavailable: PropTypes.bool.isRequired,
        retry: PropTypes.func.isRequired,
    }).isRequired,
    onLocate: PropTypes.func.isRequired,
};

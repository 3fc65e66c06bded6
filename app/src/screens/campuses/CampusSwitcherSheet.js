import PropTypes from 'prop-types';

import { ModalSheet } from '../../components/ModalSheet';
import { useCampusSubscriptionOffer } from '../../hooks/useCampusSubscriptionOffer';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { CampusPicker } from './CampusPicker';

export function CampusSwitcherSheet({ isVisible, onClose }) {
    const { haptics } = useServices();
    const { campusId, updateSettings } = useSettings();
    const offerSubscription = useCampusSubscriptionOffer();

    function selectCampus(campus) {
        onClose();
        if (campus.id !== campusId) {
            updateSettings({ campusId: campus.id });
            haptics.notifySelection();
            offerSubscription(campus);
        }
    }

    return (
        <ModalSheet title="Choose a campus" isVisible={isVisible} onClose={onClose}>
            <CampusPicker selectedCampusId={campusId} onSelect={selectCampus} />
        </ModalSheet>
    );
}

CampusSwitcherSheet.propTypes = {
    isVisible: PropTypes.bool.isRequired,
    onClose: PropTypes.func.isRequired,
};

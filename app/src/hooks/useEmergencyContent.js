import bundledContent from '../../assets/emergency.json';
import { useEmergencyContentStore } from '../stores/emergencyContentStore';

/** Returns the latest downloaded checklist and contacts, or else the bundled ones. */
export function useEmergencyContent() {
    const { checklistItems, emergencyContacts } = useEmergencyContentStore();
    return {
        checklistItems: checklistItems ?? bundledContent.checklistItems,
        emergencyContacts: emergencyContacts ?? bundledContent.emergencyContacts,
    };
}

import { useContactActions } from '../../hooks/useContactActions';
import { formatRoom } from '../../lib/classSessionText';

/** Returns the contact methods that `person` has. An office without a building has no `onPress`. */
export function useContactMethods(person, onOfficePress) {
    const { callPhone, sendEmail } = useContactActions();
    const { phone, email, officeBuildingId } = person;

    return [
        { label: 'Call', icon: 'call-outline', value: phone, onPress: () => callPhone(phone) },
        { label: 'Email', icon: 'mail-outline', value: email, onPress: () => sendEmail(email) },
        {
            label: 'Office',
            icon: 'business-outline',
            value: formatRoom(person.officeBuildingName, person.officeRoom),
            onPress: officeBuildingId ? () => onOfficePress(officeBuildingId) : undefined,
        },
    ].filter(method => method.value);
}

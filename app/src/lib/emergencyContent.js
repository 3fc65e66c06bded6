function sortByOrder(records) {
    return [...records].sort((first, second) => first.order - second.order);
}

/** Returns [{scenario, items}], with scenarios in the order of their first item. */
export function groupChecklistItems(checklistItems) {
    const sortedItems = sortByOrder(checklistItems);
    const scenarios = [...new Set(sortedItems.map(item => item.scenario))];
    return scenarios.map(scenario => ({
        scenario,
        items: sortedItems.filter(item => item.scenario === scenario),
    }));
}

/** Returns [{campusId, contacts}]: null first, then selectedCampusId, then other campuses. */
export function groupEmergencyContacts(contacts, selectedCampusId) {
    const sortedContacts = sortByOrder(contacts);
    const campusIds = new Set([
        null,
        selectedCampusId,
        ...sortedContacts.map(contact => contact.campusId),
    ]);
    return [...campusIds]
        .map(campusId => ({
            campusId,
            contacts: sortedContacts.filter(contact => contact.campusId === campusId),
        }))
        .filter(group => group.contacts.length > 0);
}

/** Returns the contact of the large call button: the first one that applies to every campus. */
export function findPrimaryContact(contacts) {
    const sortedContacts = sortByOrder(contacts);
    return sortedContacts.find(contact => contact.campusId === null) ?? sortedContacts[0];
}

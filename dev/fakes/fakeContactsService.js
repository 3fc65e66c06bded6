export function createFakeContactsService() {
    const presentedPeople = [];
    let isAvailable = true;

    return {
        presentedPeople,

        async openNewContactForm(person) {
            if (!isAvailable) {
                throw new Error('The device has no contacts app');
            }
            presentedPeople.push(person);
        },

        setAvailable(value) {
            isAvailable = value;
        },
    };
}

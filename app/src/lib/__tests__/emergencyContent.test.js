import bundledContent from '../../../assets/emergency.json';
import { zChecklistItemList, zEmergencyContactList } from '../../api/generated/schemas';
import {
    findPrimaryContact,
    groupChecklistItems,
    groupEmergencyContacts,
} from '../emergencyContent';

const CONTACTS = [
    { campusId: 'harbor', order: 1 },
    { campusId: null, order: 4 },
    { campusId: 'north', order: 3 },
    { campusId: null, order: 2 },
];

test('groupChecklistItems orders scenarios and their items by order', () => {
    const items = [
        { scenario: 'Flood', order: 2 },
        { scenario: 'Fire', order: 3 },
        { scenario: 'Fire', order: 1 },
    ];

    expect(groupChecklistItems(items)).toEqual([
        { scenario: 'Fire', items: [items[2], items[1]] },
        { scenario: 'Flood', items: [items[0]] },
    ]);
});

test.each([
    ['north', [null, 'north', 'harbor']],
    [null, [null, 'harbor', 'north']],
])('groupEmergencyContacts with campus %s orders the groups %j', (campusId, expectedCampusIds) => {
    const groups = groupEmergencyContacts(CONTACTS, campusId);

    expect(groups.map(group => group.campusId)).toEqual(expectedCampusIds);
});

test('findPrimaryContact returns the first university-wide contact', () => {
    expect(findPrimaryContact(CONTACTS)).toEqual({ campusId: null, order: 2 });
});

test('the bundled lists are valid and not empty', () => {
    expect(zChecklistItemList.parse(bundledContent.checklistItems)).not.toHaveLength(0);
    expect(zEmergencyContactList.parse(bundledContent.emergencyContacts)).not.toHaveLength(0);
});

test('the bundle holds no fictional phone number', () => {
    const phones = bundledContent.emergencyContacts.map(contact => contact.phone);

    expect(phones.filter(phone => /555\D?01\d\d$/.test(phone))).toEqual([]);
});

import { buildAuthSession } from './authSession';

export function buildPerson(overrides) {
    return {
        id: 'staff-1',
        type: 'staff',
        name: 'José Navarro',
        title: 'Registrar',
        department: 'Student Services',
        email: 'navarro@larkspur.example',
        phone: '312-555-0117',
        officeBuildingId: 'north-adm',
        officeBuildingName: 'Administration',
        officeRoom: '104',
        ...overrides,
    };
}

export function buildStudent(overrides) {
    return buildPerson({
        id: 'student-2',
        type: 'student',
        name: 'Anika Whitlock',
        title: 'First-year student',
        department: 'Mathematics',
        email: 'anika.whitlock@larkspur.example',
        phone: null,
        officeBuildingId: null,
        officeBuildingName: null,
        officeRoom: null,
        ...overrides,
    });
}

export function buildSavedContact({ person = buildPerson(), ...overrides } = {}) {
    return {
        personId: person.id,
        note: '',
        addedAt: '2027-01-11T15:00:00Z',
        person,
        isUnavailable: false,
        ownerId: person.type === 'student' ? buildAuthSession().userId : null,
        ...overrides,
    };
}

/** Builds the `stores` launch option. */
export function buildSavedContactStores(...savedContacts) {
    return { savedContacts: { savedContacts } };
}

import { stubApi } from './api';
import { buildPerson } from './directoryBuilders';

/** 09:41 at the campus on the first day of buildTerm(), 34 minutes before buildClassSession(). */
export const MONDAY_MORNING = Date.parse('2027-01-11T09:41:00-06:00');

export function buildInstructor(overrides) {
    return buildPerson({
        name: 'Elena Strauß',
        email: 'strauss@larkspur.example',
        phone: '312-555-0142',
        officeBuildingId: 'north-sci',
        officeBuildingName: 'Science Hall',
        officeRoom: '310',
        ...overrides,
    });
}

export function buildTerm(overrides) {
    return {
        id: 'spring',
        name: 'Spring 2027',
        startDate: '2027-01-11',
        endDate: '2027-04-30',
        noClassDates: [],
        ...overrides,
    };
}

export function buildClassSession(overrides) {
    return {
        id: 'chem-231',
        classId: 'chem-231',
        termId: 'spring',
        campusId: 'north',
        timezone: 'America/Chicago',
        courseCode: 'CHEM 231',
        title: 'Organic Chemistry',
        section: '002',
        days: ['MO', 'WE', 'FR'],
        start: '10:15',
        end: '11:30',
        buildingId: 'north-sci',
        buildingName: 'Science Hall',
        buildingCode: 'SCI',
        room: '204',
        instructorId: 'faculty-1',
        instructor: buildInstructor(),
        startDate: '2027-01-11',
        endDate: '2027-04-30',
        cancelledDates: [],
        ...overrides,
    };
}

export function buildUnscheduledClassSession(overrides) {
    return buildClassSession({
        id: 'chem-490',
        classId: 'chem-490',
        courseCode: 'CHEM 490',
        title: 'Independent Research',
        days: [],
        start: null,
        end: null,
        ...overrides,
    });
}

/** Stubs both endpoints of the schedule, and returns the requests for class sessions. */
export function stubSchedule({
    terms = [buildTerm()],
    classSessions = [buildClassSession()],
} = {}) {
    stubApi('GET /terms', terms);
    return stubApi('GET /me/class-sessions', classSessions);
}

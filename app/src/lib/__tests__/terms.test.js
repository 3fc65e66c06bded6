import { buildClassSession, buildTerm } from '../../../../dev/testing/scheduleBuilders';
import {
    findDefaultTerm,
    findMainTimeZone,
    groupClassSessionsByTerm,
    listSelectableTerms,
} from '../terms';

const TERMS = groupClassSessionsByTerm(
    [
        buildTerm(),
        buildTerm({ id: 'fall', startDate: '2026-08-24', endDate: '2026-12-11' }),
        buildTerm({ id: 'summer', startDate: '2026-06-01', endDate: '2026-07-31' }),
        buildTerm({ id: 'law-quarter', startDate: '2027-01-04', endDate: '2027-03-19' }),
    ],
    [buildClassSession(), buildClassSession({ termId: 'fall' })],
);

test.each([
    ['the term in progress on its last day', '2026-12-11', 'fall'],
    ['the next term between terms', '2026-12-20', 'spring'],
    ['the overlapping term in which the student has classes', '2027-02-01', 'spring'],
    ['the latest term when all have ended', '2027-09-01', 'spring'],
])('findDefaultTerm returns %s', (_, todayKey, expectedTermId) => {
    expect(findDefaultTerm(TERMS, todayKey).id).toBe(expectedTermId);
});

test('findDefaultTerm returns null when there are no terms', () => {
    expect(findDefaultTerm([], '2027-01-11')).toBeNull();
});

test('listSelectableTerms omits a past term without classes', () => {
    const termIds = listSelectableTerms(TERMS, '2027-01-11').map(term => term.id);

    expect(termIds).toEqual(['fall', 'law-quarter', 'spring']);
});

test('groupClassSessionsByTerm gives the patterns of one course the same courseIndex', () => {
    const classSessions = ['MATH 240', 'CHEM 231', 'MATH 240'].map(courseCode =>
        buildClassSession({ courseCode }),
    );

    const [term] = groupClassSessionsByTerm([buildTerm()], classSessions);

    expect(term.classSessions.map(({ courseIndex }) => courseIndex)).toEqual([1, 0, 1]);
});

test('findMainTimeZone returns the time zone of most classes', () => {
    const classSessions = ['America/New_York', 'America/Chicago', 'America/Chicago'].map(timezone =>
        buildClassSession({ timezone }),
    );

    expect(findMainTimeZone([buildTerm({ classSessions })])).toBe('America/Chicago');
});

import { formatPosition, isPersonTypeVisible, isSearchable, splitPersonName } from '../people';

test.each([
    ['a', false],
    [' a ', false],
    ['𠮷', false],
    ['an', true],
    ['李明', true],
])('isSearchable(%j) is %s', (searchText, expectedResult) => {
    expect(isSearchable(searchText)).toBe(expectedResult);
});

test.each([
    ['student', null, false],
    ['student', 'staff-1', true],
    ['faculty', null, true],
    ['staff', null, true],
])('isPersonTypeVisible(%s, %s) is %s', (personType, viewerId, expectedResult) => {
    expect(isPersonTypeVisible(personType, viewerId)).toBe(expectedResult);
});

test('formatPosition uses the type when title is empty', () => {
    expect(formatPosition({ type: 'student', title: '', department: 'Law' })).toBe('Student · Law');
});

test.each([
    ['José Navarro', ['', 'José', 'Navarro', '']],
    ['Dr. Ana María López', ['Dr.', 'Ana María', 'López', '']],
    ['Dr. Strauß', ['Dr.', '', 'Strauß', '']],
    ['Wendell Ames, Jr.', ['', 'Wendell', 'Ames', 'Jr.']],
    ['Masato Ii', ['', 'Masato', 'Ii', '']],
    ['Sukarno', ['', 'Sukarno', '', '']],
])('splitPersonName splits %s', (name, [prefix, givenName, familyName, suffix]) => {
    expect(splitPersonName(name)).toEqual({ prefix, givenName, familyName, suffix });
});

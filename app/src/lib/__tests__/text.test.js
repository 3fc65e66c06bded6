import { getInitials, joinDetails, splitParagraphs } from '../text';

test.each([
    ['José de la Cruz', 'JC'],
    ['  søren ', 'S'],
    ['', ''],
])('getInitials maps "%s" to "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
});

test('joinDetails omits missing details', () => {
    expect(joinDetails(['LIB', null, '', '5 min'])).toBe('LIB · 5 min');
});

test('splitParagraphs splits at blank lines and keeps single line breaks', () => {
    expect(splitParagraphs('One\nTwo\r\n\r\nThree\n\n\n')).toEqual(['One\nTwo', 'Three']);
});

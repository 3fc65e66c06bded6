import { MINUTE_MS } from '../dateTime';
import { formatRelativeAge } from '../relativeAge';

test.each([
    [-5, 'just now'],
    [0.99, 'just now'],
    [1, '1 min ago'],
    [59, '59 min ago'],
    [60, '1 hour ago'],
    [1439, '23 hours ago'],
    [1440, '1 day ago'],
    [4320, '3 days ago'],
])('formatRelativeAge shows an age of %d minutes as "%s"', (ageMinutes, expectedText) => {
    expect(formatRelativeAge(0, ageMinutes * MINUTE_MS)).toBe(expectedText);
});

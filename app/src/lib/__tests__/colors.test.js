import fc from 'fast-check';

import { getContrastColor, getContrastRatio } from '../colors';

test('getContrastRatio returns 21 for black on white', () => {
    expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('getContrastColor reaches 4.5:1 on every background', () => {
    const hexColors = fc
        .integer({ min: 0, max: 0xffffff })
        .map(value => `#${value.toString(16).padStart(6, '0')}`);

    fc.assert(
        fc.property(hexColors, background => {
            expect(
                getContrastRatio(background, getContrastColor(background)),
            ).toBeGreaterThanOrEqual(4.5);
        }),
        { seed: 1, numRuns: 1000 },
    );
});

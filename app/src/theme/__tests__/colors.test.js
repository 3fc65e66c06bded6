import { getContrastRatio } from '../../lib/colors';
import { darkColors, lightColors } from '../colors';
import { TONE_TOKENS } from '../tones';

const TEXT_TOKENS = [
    'text',
    'textSecondary',
    'accentText',
    'wordmarkAccent',
    'success',
    'error',
    'guidance',
];

function listTextColorPairs(colors) {
    const tokenPairs = [
        ...TEXT_TOKENS.flatMap(token => [
            [token, 'background'],
            [token, 'surface'],
        ]),
        ...Object.values(TONE_TOKENS).map(({ foreground, background }) => [foreground, background]),
        ['onEmergency', 'emergency'],
        ['onAdvisory', 'advisory'],
        ['onFill', 'successFill'],
        ['onFill', 'guidanceFill'],
        ['accent', 'inverseSurface'],
    ];
    return [
        ...tokenPairs.map(pair => pair.map(token => colors[token])),
        ...colors.accentGradient.map(background => [colors.onAccent, background]),
        ...Object.values(colors.skyGradients)
            .flat()
            .map(background => [colors.onFill, background]),
        ...colors.categories.map(({ text, tint }) => [text, tint]),
    ];
}

test.each([
    ['light', lightColors],
    ['dark', darkColors],
])('every text color of the %s theme reaches 4.5:1 on its background', (_, colors) => {
    const failingPairs = listTextColorPairs(colors).filter(pair => getContrastRatio(...pair) < 4.5);

    expect(failingPairs).toEqual([]);
});

test('the light and dark themes define the same tokens', () => {
    const listTokens = colors => [...Object.keys(colors), ...Object.keys(colors.map)].sort();

    expect(listTokens(darkColors)).toEqual(listTokens(lightColors));
});

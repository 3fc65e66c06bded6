import fc from 'fast-check';
import { offsetCoordinates } from '../../../../dev/testing/mapBuilders';
import { placeLabels } from '../mapLabels';

const SIZE = { width: 390, height: 844 };
const VIEWPORT = { center: offsetCoordinates(0, 0), zoom: 16, bearing: 0 };

const buildLabel = (name, code, offsetM, overrides) => ({
    id: `${name} ${offsetM}`,
    name,
    code,
    coordinates: offsetCoordinates(...offsetM),
    ...overrides,
});

const placeTexts = (labels, viewport = VIEWPORT) =>
    placeLabels(labels, viewport, SIZE).map(({ lines }) => lines.join('/'));

function areDisjoint(a, b) {
    return (
        a.x + a.width <= b.x ||
        b.x + b.width <= a.x ||
        a.y + a.height <= b.y ||
        b.y + b.height <= a.y
    );
}

describe('placeLabels', () => {
    it('wraps the name when there is room', () => {
        expect(placeTexts([buildLabel('Mathematics Building', 'MAT', [0, 0])])).toEqual([
            'Mathematics/Building',
        ]);
    });

    it('truncates a name after three lines', () => {
        const label = buildLabel('Center for Advanced Molecular Imaging and Research', '', [0, 0]);
        expect(placeTexts([label])).toEqual(['Center for/Advanced/Molecular…']);
    });

    it('uses codes where names would overlap', () => {
        const labels = [
            buildLabel('Main Library', 'LIB', [0, 0]),
            buildLabel('Science Hall', 'SCI', [35, 0]),
        ];
        expect(placeTexts(labels)).toEqual(['LIB', 'SCI']);
    });

    it('keeps the earlier label where even codes would overlap', () => {
        const labels = [buildLabel('Annex', '', [0, 0]), buildLabel('Science Hall', 'SCI', [5, 0])];
        expect(placeTexts(labels)).toEqual(['Annex']);
    });

    it('uses codes when zoomed out', () => {
        expect(
            placeTexts([buildLabel('Main Library', 'LIB', [0, 0])], { ...VIEWPORT, zoom: 15 }),
        ).toEqual(['LIB']);
    });

    it('places a label over another pin when canCoverPins is set', () => {
        const labels = [
            buildLabel('Main Library', 'LIB', [0, 0], { canCoverPins: true }),
            buildLabel('Annex', '', [0, -12]),
        ];
        expect(placeTexts(labels)).toContain('Main Library');
    });

    it('leaves out labels that are off screen', () => {
        expect(placeTexts([buildLabel('Main Library', 'LIB', [1000, 0])])).toEqual([]);
    });

    it('never overlaps two labels', () => {
        const offsetM = fc.integer({ min: -200, max: 200 });
        const label = fc
            .tuple(
                fc.lorem({ maxCount: 5 }),
                fc.constantFrom('', 'ABC'),
                fc.tuple(offsetM, offsetM),
            )
            .map(fields => buildLabel(...fields));
        const bearing = fc.integer({ min: 0, max: 359 });
        fc.assert(
            fc.property(
                fc.array(label, { minLength: 60, maxLength: 120 }),
                bearing,
                (labels, degrees) => {
                    const boxes = placeLabels(labels, { ...VIEWPORT, bearing: degrees }, SIZE).map(
                        ({ box }) => box,
                    );
                    expect(boxes.length).toBeGreaterThan(0);
                    expect(boxes.every(a => boxes.every(b => a === b || areDisjoint(a, b)))).toBe(
                        true,
                    );
                },
            ),
            { seed: 1, numRuns: 30 },
        );
    });
});

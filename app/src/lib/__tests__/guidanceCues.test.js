import { buildWalkingRoute } from '../../../../dev/testing/mapBuilders';
import { startGuidance } from '../guidance';
import { getBannerContent } from '../guidanceBanner';
import { getGuidanceCue } from '../guidanceCues';

const OPTIONS = {
    destinationName: 'Main Library',
    distanceUnits: 'metric',
    recalculationStatus: 'idle',
};

const buildGuidance = overrides => ({ ...startGuidance(buildWalkingRoute()), ...overrides });

describe('getGuidanceCue', () => {
    it.each([
        [0, 'Head north on Quad Walk'],
        [20, 'In 80 metres, turn right onto Library Lane'],
        [70, undefined],
        [90, 'Turn right onto Library Lane'],
    ])('at %d m says %s', (progressM, expectedText) => {
        expect(getGuidanceCue(buildGuidance({ progressM }), OPTIONS)?.text).toBe(expectedText);
    });

    it('adds a turn that comes at once to the departure', () => {
        const walkingRoute = buildWalkingRoute({
            turns: [
                { offsetM: [0, 0], text: 'Head north' },
                { offsetM: [0, 8] },
                { offsetM: [90, 8] },
            ],
        });
        expect(getGuidanceCue(startGuidance(walkingRoute), OPTIONS).text).toBe(
            'Head north, then turn right',
        );
    });

    it('gives no turn cue while off the route', () => {
        const guidance = buildGuidance({ progressM: 90, offRouteCoordinates: [0, 0] });
        expect(getGuidanceCue(guidance, OPTIONS)).toBeNull();
    });

    it('announces a recalculation', () => {
        const cue = getGuidanceCue(buildGuidance(), { ...OPTIONS, recalculationStatus: 'loading' });
        expect(cue.text).toBe('Finding a new route');
    });
});

describe('getBannerContent', () => {
    it('shows the departure, then the first turn', () => {
        expect(getBannerContent(buildGuidance(), OPTIONS)).toMatchObject({
            text: 'Head north on Quad Walk',
            following: { text: 'turn right onto Library Lane' },
        });
    });

    it('counts down to the upcoming turn', () => {
        expect(getBannerContent(buildGuidance({ progressM: 60 }), OPTIONS)).toMatchObject({
            title: '40 m',
            text: 'Turn right onto Library Lane',
        });
    });

    it('has no following step on the last leg', () => {
        const guidance = buildGuidance({ progressM: 120, stepIndex: 1 });
        expect(getBannerContent(guidance, OPTIONS).following).toBeNull();
    });
});

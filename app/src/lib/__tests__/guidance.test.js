import fc from 'fast-check';
import { buildWalkingRoute, offsetCoordinates } from '../../../../dev/testing/mapBuilders';
import { advanceGuidance, getGuidanceProgress, startGuidance } from '../guidance';

// The default route runs 100 m north from [0, 0], then 100 m east.
const buildFix = ([eastM, northM], accuracyM = 5) => ({
    coordinates: offsetCoordinates(eastM, northM),
    accuracyM,
});

/** Reports each position twice, as a device does for a user who stays there. */
function visitPositions(offsetsM, walkingRoute = buildWalkingRoute()) {
    return offsetsM
        .flatMap(offsetM => [buildFix(offsetM), buildFix(offsetM)])
        .reduce(advanceGuidance, startGuidance(walkingRoute));
}

const buildRouteThrough = (...offsetsM) =>
    buildWalkingRoute({ turns: offsetsM.map(offsetM => ({ offsetM })) });

describe('advanceGuidance steps', () => {
    it('keeps the step before the turn', () => {
        expect(visitPositions([[0, 98]]).stepIndex).toBe(0);
    });

    it('advances the step after the turn', () => {
        expect(
            visitPositions([
                [0, 98],
                [4, 100],
            ]).stepIndex,
        ).toBe(1);
    });

    it('keeps the step when noise moves the user just behind the turn', () => {
        expect(
            visitPositions([
                [0, 98],
                [4, 100],
                [0, 94],
            ]).stepIndex,
        ).toBe(1);
    });

    it('returns to the previous step when the user walks back', () => {
        expect(
            visitPositions([
                [0, 98],
                [4, 100],
                [0, 70],
            ]).stepIndex,
        ).toBe(0);
    });

    it('ignores a fix with poor accuracy', () => {
        const guidance = visitPositions([[0, 95]]);
        expect(advanceGuidance(guidance, buildFix([5, 100], 60))).toBe(guidance);
    });

    it('does not advance on one distant fix that claims good accuracy', () => {
        const guidance = advanceGuidance(visitPositions([[0, 70]]), buildFix([20, 100]));
        expect(guidance.stepIndex).toBe(0);
    });

    it('stays on the first leg of a hairpin when noise is nearer to the second', () => {
        const hairpin = buildRouteThrough([0, 0], [0, 100], [8, 100], [8, 0], [100, 0]);
        const guidance = visitPositions(
            [
                [0, 10],
                [7, 20],
            ],
            hairpin,
        );
        expect(guidance.progressM).toBeCloseTo(20, 0);
    });

    it('follows a real shortcut to a later leg', () => {
        const detour = buildRouteThrough([0, 0], [0, 100], [35, 100], [35, -100]);
        expect(
            visitPositions(
                [
                    [0, 10],
                    [35, 10],
                ],
                detour,
            ).stepIndex,
        ).toBe(2);
    });

    it('visits every step in order under noise of up to 4 m', () => {
        const hairpin = buildRouteThrough([0, 0], [0, 100], [10, 100], [10, 0], [100, 0]);
        const walk = [
            ...Array.from({ length: 50 }, (_, index) => [0, 2 * index]),
            ...Array.from({ length: 5 }, (_, index) => [2 * index, 100]),
            ...Array.from({ length: 40 }, (_, index) => [10, 100 - 2 * index]),
        ];
        const noise = fc.array(fc.integer({ min: -4, max: 4 }), {
            minLength: walk.length,
            maxLength: walk.length,
        });
        fc.assert(
            fc.property(noise, noiseM => {
                let guidance = startGuidance(hairpin);
                walk.forEach(([eastM, northM], index) => {
                    guidance = advanceGuidance(guidance, buildFix([eastM + noiseM[index], northM]));
                    expect(Math.abs(guidance.progressM - 2 * index)).toBeLessThan(10);
                });
            }),
            { seed: 1, numRuns: 30 },
        );
    });
});

describe('advanceGuidance off-route detection', () => {
    it('is on the route at 39 m', () => {
        expect(visitPositions([[-39, 50]]).offRouteCoordinates).toBeNull();
    });

    it('is off the route at 41 m', () => {
        expect(visitPositions([[-41, 50]]).offRouteCoordinates).toEqual(offsetCoordinates(-41, 50));
    });

    it('stays on the route for a distant fix with poor accuracy', () => {
        const guidance = advanceGuidance(visitPositions([[0, 50]]), buildFix([-90, 50], 80));
        expect(guidance.offRouteCoordinates).toBeNull();
    });

    it('is on the route again with the first fix after returning', () => {
        const guidance = advanceGuidance(visitPositions([[-50, 50]]), buildFix([0, 50]));
        expect(guidance.offRouteCoordinates).toBeNull();
    });
});

describe('advanceGuidance arrival', () => {
    it('has not arrived 21 m from the end of the route', () => {
        expect(
            visitPositions([
                [0, 100],
                [79, 100],
            ]).hasArrived,
        ).toBe(false);
    });

    it('has arrived 19 m from the end of the route', () => {
        expect(
            visitPositions([
                [0, 100],
                [81, 100],
            ]).hasArrived,
        ).toBe(true);
    });

    it('does not arrive on one distant fix', () => {
        expect(advanceGuidance(visitPositions([[0, 50]]), buildFix([100, 100])).hasArrived).toBe(
            false,
        );
    });

    it('does not arrive while an early leg passes the end of the route', () => {
        const spiral = buildRouteThrough([0, 0], [0, 200], [100, 200], [100, 50], [15, 50]);
        expect(
            visitPositions(
                [
                    [0, 40],
                    [0, 50],
                ],
                spiral,
            ).hasArrived,
        ).toBe(false);
    });

    it('stays arrived when the user walks on', () => {
        expect(
            visitPositions([
                [100, 100],
                [200, 100],
            ]).hasArrived,
        ).toBe(true);
    });

    it('arrives on a route of zero length', () => {
        expect(visitPositions([[0, 0]], buildRouteThrough([0, 0], [0, 0])).hasArrived).toBe(true);
    });
});

describe('getGuidanceProgress', () => {
    it('returns the upcoming step and the distances left', () => {
        expect(getGuidanceProgress(visitPositions([[0, 60]]))).toMatchObject({
            nextStep: { maneuver: 'turn-right' },
            followingStep: { maneuver: 'arrive' },
            distanceToNextStepM: expect.closeTo(40, 0),
            remainingM: expect.closeTo(140, 0),
        });
    });
});

import { getDistanceM } from '../../../app/src/lib/geometry';
import { advanceGuidance, startGuidance } from '../../../app/src/lib/guidance';
import { buildLineSource } from '../../../app/src/lib/mapSources';
import { lightColors } from '../../../app/src/theme/colors';
import { recordDisplayedRoute } from '../../fakes/displayedRoute';
import { createFakeLocationService } from '../../fakes/fakeLocationService';
import { buildWalkingRoute } from '../../testing/mapBuilders';
import { mapControls } from '../mapControls';

const walkingRoute = buildWalkingRoute();

function runControl(label) {
    const line = { id: 'remaining', coordinates: walkingRoute.line, color: lightColors.map.route };
    recordDisplayedRoute([buildLineSource([line], lightColors.map)]);
    const location = createFakeLocationService();
    location.setPermissionStatus('granted');
    mapControls.find(control => control.label === label).run({ services: { location } });
    return location;
}

describe('mapControls', () => {
    it('"Walk the route" ends at the end of the displayed route', async () => {
        jest.useFakeTimers();
        const location = runControl('Walk the route');
        await location.watchFixes(() => {});
        jest.advanceTimersByTime(60_000);
        expect(getDistanceM(location.getCoordinates(), walkingRoute.line.at(-1))).toBe(0);
    });

    it('"Leave the route" moves far enough for a recalculation', async () => {
        const fix = await runControl('Leave the route').getCurrentFix();
        const guidance = advanceGuidance(startGuidance(walkingRoute), fix);
        expect(guidance.offRouteCoordinates).toEqual(fix.coordinates);
    });
});

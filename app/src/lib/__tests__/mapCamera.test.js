import { offsetCoordinates } from '../../../../dev/testing/mapBuilders';
import { getMetersPerDp, getViewport, projectToScreen } from '../mapCamera';

const SIZE = { width: 400, height: 800 };
const INSETS = { top: 100, bottom: 300 };
const CENTER = offsetCoordinates(0, 0);

describe('getViewport', () => {
    it.each([0, 90, 225])('centers the camera between the insets at bearing %d', bearing => {
        const viewport = getViewport({ center: CENTER, zoom: 17, bearing }, SIZE, INSETS);
        expect(projectToScreen(CENTER, viewport)).toEqual({
            x: expect.closeTo(0),
            y: expect.closeTo(-100),
        });
    });

    it('fits coordinates between the insets, with a margin', () => {
        const fitCoordinates = [offsetCoordinates(0, 900), CENTER];
        const viewport = getViewport({ fitCoordinates }, SIZE, INSETS);
        const distancesFromTop = fitCoordinates.map(
            point => projectToScreen(point, viewport).y + 400,
        );
        expect(distancesFromTop).toEqual([expect.closeTo(140, 1), expect.closeTo(460, 1)]);
    });

    it('limits the zoom when fitting a single point', () => {
        expect(getViewport({ fitCoordinates: [CENTER] }, SIZE, INSETS).zoom).toBe(17.5);
    });

    it('returns a finite zoom when the insets cover the whole map', () => {
        const fitCoordinates = [offsetCoordinates(100, 100), CENTER];
        const { zoom } = getViewport({ fitCoordinates }, SIZE, { top: 500, bottom: 500 });
        expect(Number.isFinite(zoom)).toBe(true);
    });
});

describe('projectToScreen', () => {
    it('puts a point to the east straight ahead when the camera faces east', () => {
        const point = projectToScreen(offsetCoordinates(100, 0), {
            center: CENTER,
            zoom: 16,
            bearing: 90,
        });
        const expectedY = -100 / getMetersPerDp(CENTER[1], 16);
        expect(point).toEqual({ x: expect.closeTo(0), y: expect.closeTo(expectedY, 0) });
    });
});

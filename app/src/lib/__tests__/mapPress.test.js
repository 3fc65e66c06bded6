import {
    buildBuilding,
    buildFootprint,
    buildParkingLot,
    offsetCoordinates,
} from '../../../../dev/testing/mapBuilders';
import { findPressTarget } from '../mapPress';

// At this zoom the press radius is about 10 m.
const ZOOM = 17;

function pressAt(offsetM, content) {
    const press = { coordinates: offsetCoordinates(...offsetM), zoom: ZOOM };
    const emptyContent = { points: [], buildings: [], parkingLots: [], footprints: [] };
    return findPressTarget(press, { ...emptyContent, ...content })?.item.id;
}

const buildBuildingAt = (id, offsetM) => buildBuilding({ id, offsetM });

describe('findPressTarget', () => {
    it('selects the nearest pin', () => {
        const buildings = [buildBuildingAt('far', [0, 0]), buildBuildingAt('near', [8, 0])];
        expect(pressAt([6, 0], { buildings })).toBe('near');
    });

    it('selects nothing beyond the press radius', () => {
        expect(pressAt([15, 0], { buildings: [buildBuildingAt('a', [0, 0])] })).toBeUndefined();
    });

    it('selects the nearer of two buildings that share the pressed footprint', () => {
        const buildings = [buildBuildingAt('west', [-10, 0]), buildBuildingAt('east', [10, 0])];
        const footprints = [buildFootprint(['west', 'east'], [0, 0])];
        expect(pressAt([25, 25], { buildings, footprints })).toBe('east');
    });

    it('selects a parking lot by its area', () => {
        expect(
            pressAt([30, 30], { parkingLots: [buildParkingLot({ id: 'lot', offsetM: [0, 0] })] }),
        ).toBe('lot');
    });

    it('prefers a point to the footprint under it', () => {
        const content = {
            points: [{ id: 'stop', coordinates: offsetCoordinates(25, 25) }],
            buildings: [buildBuildingAt('a', [0, 0])],
            footprints: [buildFootprint(['a'], [0, 0])],
        };
        expect(pressAt([24, 24], content)).toBe('stop');
    });
});

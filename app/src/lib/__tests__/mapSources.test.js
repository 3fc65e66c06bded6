import { validate } from '@mapbox/mapbox-gl-style-spec';
import {
    buildBuilding,
    buildFootprint,
    buildParkingLot,
} from '../../../../dev/testing/mapBuilders';
import { darkColors, lightColors } from '../../theme/colors';
import {
    buildAreaSource,
    buildBackgroundStyle,
    buildCampusSource,
    buildLineSource,
    buildPins,
    buildPinSource,
    buildPointSource,
    buildTextSource,
} from '../mapSources';

describe('map sources', () => {
    it.each([
        ['light', lightColors],
        ['dark', darkColors],
    ])('form a valid Mapbox style in the %s theme', (_, colors) => {
        const sources = [
            buildCampusSource([], colors.map),
            buildAreaSource({ footprints: [], parkingLots: [] }, colors.map),
            buildLineSource([], colors.map),
            buildPinSource([], colors),
            buildPointSource([], colors.map),
            buildTextSource([], colors.map),
        ];
        const style = {
            ...buildBackgroundStyle(colors.map.land),
            glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
            sources: Object.fromEntries(
                sources.map(({ id, data }) => [id, { type: 'geojson', data }]),
            ),
            layers: sources.flatMap(({ id, layers }) =>
                layers.map(layer => ({ ...layer, source: id })),
            ),
        };
        expect(validate(JSON.stringify(style))).toEqual([]);
    });
});

describe('buildAreaSource', () => {
    it("highlights only the selected building's footprint", () => {
        const footprints = [buildFootprint(['a'], [0, 0]), buildFootprint(['b'], [100, 0])];
        const { data } = buildAreaSource(
            { footprints, parkingLots: [], selectedId: 'b' },
            lightColors.map,
        );
        expect(data.features.map(feature => feature.geometry)).toEqual([footprints[1].geometry]);
    });
});

describe('buildPins', () => {
    it('orders the selection, then lots, then buildings with a code, then the rest', () => {
        const buildings = [
            buildBuilding({ id: 'uncoded', code: '' }),
            buildBuilding({ id: 'coded' }),
            buildBuilding({ id: 'selected', code: '' }),
        ];
        const parkingLots = [buildParkingLot({ id: 'lot' })];
        const pins = buildPins({ buildings, parkingLots, selectedId: 'selected' }, lightColors.map);
        expect(pins.map(pin => pin.id)).toEqual(['selected', 'lot', 'coded', 'uncoded']);
    });
});

import { buildCampusLayers } from './campusLayers';
import { toCoordinates } from './geometry';
import { LABEL_FONT_SIZE, MIN_LABEL_ZOOM, MIN_NAME_ZOOM } from './mapLabels';

// A source is `{ id, data, layers }`: GeoJSON and the style-spec layers that draw it.

const getColor = ['get', 'color'];
const whenSelected = (selected, other) => ['case', ['get', 'isSelected'], selected, other];
const interpolateZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];

function buildSource(id, features, layers) {
    return { id, data: { type: 'FeatureCollection', features }, layers };
}

function buildFeature(type, coordinates, properties) {
    return { type: 'Feature', geometry: { type, coordinates }, properties };
}

export function buildCampusSource(campusFeatures, mapColors) {
    return buildSource('campus', campusFeatures, buildCampusLayers(mapColors));
}

/** Draws the parking lots, and highlights the selected lot and the selected building's footprint. */
export function buildAreaSource({ footprints, parkingLots, selectedId }, mapColors) {
    const selectedStyle = { color: mapColors.selectedBuilding, outlineColor: mapColors.pin };
    const parkingStyle = { color: mapColors.parking, outlineColor: mapColors.parkingOutline };
    const features = [
        ...parkingLots.map(({ id, polygon }) =>
            buildFeature('Polygon', [polygon], id === selectedId ? selectedStyle : parkingStyle),
        ),
        ...footprints
            .filter(({ properties }) => properties.buildingIds.includes(selectedId))
            .map(({ geometry }) =>
                buildFeature(geometry.type, geometry.coordinates, selectedStyle),
            ),
    ];
    return buildSource('areas', features, [
        { id: 'area-fill', type: 'fill', paint: { 'fill-color': getColor } },
        {
            id: 'area-outline',
            type: 'line',
            layout: { 'line-join': 'round' },
            paint: { 'line-color': ['get', 'outlineColor'], 'line-width': 1.5 },
        },
    ]);
}

export function buildLineSource(lines, mapColors) {
    const features = lines.map(({ id, coordinates, color, offsetDp = 0 }) =>
        buildFeature('LineString', coordinates, { id, color, offsetDp }),
    );
    const buildLayer = (id, color, casingWidth) => ({
        id,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
            'line-color': color,
            'line-offset': ['get', 'offsetDp'],
            'line-width': interpolateZoom(13, 3.5 + casingWidth, 18, 8 + casingWidth),
        },
    });
    return buildSource('lines', features, [
        buildLayer('line-casing', mapColors.routeCasing, 3),
        buildLayer('line', getColor, 0),
    ]);
}

export function buildPointSource(points, mapColors) {
    const features = points.map(({ coordinates, color, isSelected = false }) =>
        buildFeature('Point', coordinates, { color, isSelected }),
    );
    return buildSource('points', features, [
        {
            id: 'point',
            type: 'circle',
            paint: {
                'circle-color': mapColors.pinOutline,
                'circle-radius': whenSelected(7, 4.5),
                'circle-stroke-color': getColor,
                'circle-stroke-width': whenSelected(6, 3),
            },
        },
    ]);
}

/** Returns a pin for each building and parking lot, in label priority order. */
export function buildPins({ buildings, parkingLots, selectedId }, mapColors) {
    const buildPin = (item, code, color) => ({
        id: item.id,
        coordinates: toCoordinates(item),
        name: item.name,
        code,
        color,
        isSelected: item.id === selectedId,
        canCoverPins: item.id === selectedId,
    });
    return [
        ...parkingLots.map(lot => ({
            ...buildPin(lot, lot.name, mapColors.parkingOutline),
            canCoverPins: true,
        })),
        ...buildings.map(building => buildPin(building, building.code, mapColors.pin)),
    ].sort((a, b) => b.isSelected - a.isSelected || Boolean(b.code) - Boolean(a.code));
}

function buildPinFeatures(pins) {
    return pins.map(({ coordinates, name, code, color, isSelected }, priority) =>
        buildFeature('Point', coordinates, {
            name,
            shortName: isSelected ? name : code || name,
            color,
            isSelected,
            priority,
        }),
    );
}

export function buildPinSource(pins, colors) {
    return buildSource('pins', buildPinFeatures(pins), [
        {
            id: 'pin',
            type: 'circle',
            paint: {
                'circle-color': whenSelected(colors.onAccent, getColor),
                'circle-radius': interpolateZoom(13, whenSelected(6, 1.5), 16, whenSelected(6, 4)),
                'circle-stroke-color': colors.map.pinOutline,
                'circle-stroke-width': interpolateZoom(13, 0.5, 16, whenSelected(2, 1.5)),
            },
        },
    ]);
}

/** Labels the pins with the engine's own text rendering, which needs the tile server's glyphs. */
export function buildTextSource(pins, mapColors) {
    return buildSource('labels', buildPinFeatures(pins), [
        {
            id: 'label',
            type: 'symbol',
            minzoom: MIN_LABEL_ZOOM,
            layout: {
                'text-field': [
                    'step',
                    ['zoom'],
                    ['get', 'shortName'],
                    Math.ceil(MIN_NAME_ZOOM),
                    ['get', 'name'],
                ],
                'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
                'text-size': LABEL_FONT_SIZE + 1,
                'text-anchor': 'top',
                'text-offset': [0, 0.7],
                'text-max-width': 7,
                'symbol-sort-key': ['get', 'priority'],
            },
            paint: {
                'text-color': mapColors.label,
                'text-halo-color': mapColors.labelHalo,
                'text-halo-width': 1.5,
            },
        },
    ]);
}

export function buildBackgroundStyle(backgroundColor) {
    return {
        version: 8,
        sources: {},
        layers: [
            {
                id: 'background',
                type: 'background',
                paint: { 'background-color': backgroundColor },
            },
        ],
    };
}

// Style-spec layers for the campus GeoJSON, in draw order. `mapColors` is the theme's `colors.map`.

const filterByKind = (...kinds) => ['match', ['get', 'kind'], kinds, true, false];

// Keeps a line near its real width; `widthAtZoom16` is in dp.
function scaleWidth(widthAtZoom16) {
    const stops = [13, widthAtZoom16 / 5, 16, widthAtZoom16, 20, widthAtZoom16 * 9];
    return ['interpolate', ['exponential', 1.6], ['zoom'], ...stops];
}

function buildFillLayer(kind, color) {
    return {
        id: `campus-${kind}`,
        type: 'fill',
        filter: filterByKind(kind),
        paint: { 'fill-color': color },
    };
}

function buildLineLayer(id, kinds, color, widthAtZoom16) {
    return {
        id: `campus-${id}`,
        type: 'line',
        filter: filterByKind(...kinds),
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': scaleWidth(widthAtZoom16) },
    };
}

export function buildCampusLayers(mapColors) {
    return [
        buildFillLayer('green', mapColors.green),
        buildFillLayer('wood', mapColors.wood),
        buildFillLayer('sport', mapColors.sport),
        buildFillLayer('water', mapColors.water),
        buildLineLayer('waterway', ['waterway'], mapColors.water, 4),
        buildFillLayer('parking', mapColors.parkingArea),
        buildFillLayer('plaza', mapColors.plaza),
        buildLineLayer('road-casing', ['road'], mapColors.pathCasing, 11.5),
        buildLineLayer('service-casing', ['service'], mapColors.pathCasing, 5.5),
        buildLineLayer('path', ['path', 'steps'], mapColors.path, 2.8),
        buildLineLayer('service', ['service'], mapColors.road, 4.5),
        buildLineLayer('road', ['road'], mapColors.road, 10),
        {
            id: 'campus-steps',
            type: 'line',
            minzoom: 15.5,
            filter: filterByKind('steps'),
            paint: {
                'line-color': mapColors.steps,
                'line-width': scaleWidth(2.8),
                'line-dasharray': [0.25, 0.3],
            },
        },
        {
            id: 'campus-building-shadow',
            type: 'fill',
            minzoom: 15,
            filter: filterByKind('building'),
            paint: { 'fill-color': mapColors.buildingOutline, 'fill-translate': [0, 1.5] },
        },
        buildFillLayer('building', mapColors.building),
        {
            id: 'campus-building-outline',
            type: 'line',
            minzoom: 14.5,
            filter: filterByKind('building'),
            paint: { 'line-color': mapColors.buildingOutline, 'line-width': 0.8 },
        },
    ];
}

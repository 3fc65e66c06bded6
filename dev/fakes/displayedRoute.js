// Lets the dev controls walk along the route that the preview's map drew last.
let displayedCoordinates = null;

export function recordDisplayedRoute(sources) {
    const routeFeature = sources
        .find(source => source.id === 'lines')
        .data.features.find(feature => feature.properties.id === 'remaining');
    displayedCoordinates = routeFeature?.geometry.coordinates ?? displayedCoordinates;
}

export function getDisplayedRoute() {
    return displayedCoordinates;
}

/** Returns a function that maps `[lng, lat]` to `[x, y]`, centering `coordinates` in a square. */
export function createSquareProjection(coordinates, size, padding) {
    const [[west, east], [south, north]] = [0, 1].map(axis => {
        const values = coordinates.map(point => point[axis]);
        return [Math.min(...values), Math.max(...values)];
    });
    const longitudeScale = Math.cos((north * Math.PI) / 180);
    const scale = (size - 2 * padding) / Math.max((east - west) * longitudeScale, north - south);
    return ([lng, lat]) => [
        size / 2 + (lng - (west + east) / 2) * longitudeScale * scale,
        size / 2 - (lat - (south + north) / 2) * scale,
    ];
}

// An import can replace a building, which then lists the ids that phones stored in `aliasIds`.
export function hasBuildingId(building, buildingId) {
    return building.id === buildingId || building.aliasIds.includes(buildingId);
}

export function findBuilding(buildings, buildingId) {
    return buildings.find(building => hasBuildingId(building, buildingId));
}

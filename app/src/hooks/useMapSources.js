import { useMemo } from 'react';
import {
    buildAreaSource,
    buildCampusSource,
    buildLineSource,
    buildPins,
    buildPinSource,
    buildPointSource,
    buildTextSource,
} from '../lib/mapSources';
import { useAppTheme } from '../theme/useAppTheme';

/** Rebuilds each source only when its own data changes, since the campus source is large. */
export function useMapSources({
    campusFeatures,
    buildings,
    parkingLots,
    lines,
    points,
    selectedId,
}) {
    const { colors } = useAppTheme();
    const footprints = useMemo(
        () => campusFeatures.filter(({ properties }) => properties.buildingIds.length > 0),
        [campusFeatures],
    );
    const pins = useMemo(
        () => buildPins({ buildings, parkingLots, selectedId }, colors.map),
        [buildings, parkingLots, selectedId, colors],
    );
    const campusSource = useMemo(
        () => buildCampusSource(campusFeatures, colors.map),
        [campusFeatures, colors],
    );
    const areaSource = useMemo(
        () => buildAreaSource({ footprints, parkingLots, selectedId }, colors.map),
        [footprints, parkingLots, selectedId, colors],
    );
    const lineSource = useMemo(() => buildLineSource(lines, colors.map), [lines, colors]);
    const pinSource = useMemo(() => buildPinSource(pins, colors), [pins, colors]);
    const pointSource = useMemo(() => buildPointSource(points, colors.map), [points, colors]);
    const textSource = useMemo(() => buildTextSource(pins, colors.map), [pins, colors]);
    const sources = useMemo(
        () => [campusSource, areaSource, lineSource, pinSource, pointSource],
        [campusSource, areaSource, lineSource, pinSource, pointSource],
    );
    return { sources, textSource, pins, footprints };
}

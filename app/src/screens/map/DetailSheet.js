import { MapSheet } from '../../components/MapSheet';

const SNAP_POINTS = ['50%'];

/** Opens to its content's height or half the screen, whichever is less, and expands from there. */
export function DetailSheet(sheetProps) {
    return <MapSheet snapPoints={SNAP_POINTS} enableDynamicSizing {...sheetProps} />;
}

import { getCoordinatesAtOffset, measureLine } from '../../app/src/lib/measuredLine';

// On Quad Walk, at the demo university's North Campus.
const DEFAULT_COORDINATES = [-96.455531, 38.213443];
const DEFAULT_ACCURACY_M = 5;
const FIX_INTERVAL_MS = 1000;

/** Like a device, reports its position to each watcher at once and then every second. */
export function createFakeLocationService() {
    const listeners = new Set();
    let permission = { status: 'undetermined', canAskAgain: true };
    let promptStatus = 'granted';
    let fix = { coordinates: DEFAULT_COORDINATES, accuracyM: DEFAULT_ACCURACY_M };
    let hasSignal = true;
    let walk = null;
    let intervalId = null;

    const canReportFix = () => hasSignal && permission.status === 'granted';

    function emitFix() {
        if (canReportFix()) {
            listeners.forEach(listener => listener(fix));
        }
    }

    function handleInterval() {
        if (walk) {
            walk.offsetM += walk.speedMPerS;
            fix = { ...fix, coordinates: getCoordinatesAtOffset(walk.line, walk.offsetM) };
        }
        emitFix();
    }

    const service = {
        promptCount: 0,

        getPermission: async () => permission,
        async requestPermission() {
            if (permission.status !== 'granted' && permission.canAskAgain) {
                service.promptCount += 1;
                service.setPermissionStatus(promptStatus);
            }
            return permission;
        },
        getCurrentFix: () => (canReportFix() ? Promise.resolve(fix) : new Promise(() => {})),
        async watchFixes(listener) {
            listeners.add(listener);
            intervalId ??= setInterval(handleInterval, FIX_INTERVAL_MS);
            emitFix();
            return {
                remove() {
                    listeners.delete(listener);
                    if (listeners.size === 0) {
                        clearInterval(intervalId);
                        intervalId = null;
                    }
                },
            };
        },

        getWatcherCount: () => listeners.size,
        getCoordinates: () => fix.coordinates,
        setPermissionStatus(status) {
            permission = { status, canAskAgain: status !== 'denied' };
        },
        /** Sets the user's answer to the next permission prompt. */
        setPromptStatus(status) {
            promptStatus = status;
        },
        setHasSignal(value) {
            hasSignal = value;
        },
        moveTo(coordinates = DEFAULT_COORDINATES, accuracyM = DEFAULT_ACCURACY_M) {
            walk = null;
            fix = { coordinates, accuracyM };
            emitFix();
        },
        walkAlong(coordinates, speedMPerS) {
            walk = { line: measureLine(coordinates), offsetM: 0, speedMPerS };
        },
    };
    return service;
}

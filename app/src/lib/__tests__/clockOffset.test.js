import fc from 'fast-check';

import { estimateClockOffsetMs } from '../clockOffset';

const SERVER_TIME = Date.parse('2026-03-02T12:00:00Z');
const FIVE_MINUTES_MS = 300_000;

function buildSample({ trueOffsetMs = 0, ageMs = 0, cacheControlHeader = null }) {
    return {
        dateHeader: new Date(SERVER_TIME - ageMs).toUTCString(),
        cacheControlHeader,
        sentAt: SERVER_TIME - trueOffsetMs,
        receivedAt: SERVER_TIME - trueOffsetMs,
    };
}

test.each([FIVE_MINUTES_MS, -FIVE_MINUTES_MS])(
    'estimateClockOffsetMs finds an offset of %d ms from one response',
    trueOffsetMs => {
        expect(estimateClockOffsetMs(0, buildSample({ trueOffsetMs }))).toBe(trueOffsetMs);
    },
);

test('estimateClockOffsetMs keeps a correct offset for any cached response within max-age', () => {
    fc.assert(
        fc.property(fc.integer(), fc.nat(60_000), (trueOffsetMs, ageMs) => {
            const cacheControlHeader = 'public, max-age=60';
            const sample = buildSample({ trueOffsetMs, ageMs, cacheControlHeader });
            expect(estimateClockOffsetMs(trueOffsetMs, sample)).toBe(trueOffsetMs);
        }),
        { seed: 1 },
    );
});

test('estimateClockOffsetMs returns to 0 when the device clock was corrected', () => {
    expect(estimateClockOffsetMs(FIVE_MINUTES_MS, buildSample({}))).toBe(0);
});

test.each([null, 'not a date'])('estimateClockOffsetMs ignores a Date header of %p', dateHeader => {
    expect(estimateClockOffsetMs(42, { ...buildSample({}), dateHeader })).toBe(42);
});

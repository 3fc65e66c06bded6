import { buildAlert } from '../../../../dev/testing/alertBuilders';
import { findNextExpiryTime, getAlertStatus, selectAlertHistory } from '../alertStatus';
import { DAY_MS } from '../dateTime';

const EXPIRES_AT = '2030-01-10T12:00:00Z';
const EXPIRY_TIME = Date.parse(EXPIRES_AT);

test.each([
    ['active', EXPIRES_AT, EXPIRY_TIME - 1, 'active'],
    ['active', EXPIRES_AT, EXPIRY_TIME, 'expired'],
    ['active', null, EXPIRY_TIME, 'active'],
    ['cancelled', EXPIRES_AT, EXPIRY_TIME, 'cancelled'],
])(
    'getAlertStatus of a %s alert with expiresAt %s at %d is %s',
    (status, expiresAt, currentTime, expectedStatus) => {
        expect(getAlertStatus(buildAlert({ status, expiresAt }), currentTime)).toBe(expectedStatus);
    },
);

test('selectAlertHistory drops an alert 30 days after it ended', () => {
    const alerts = [buildAlert({ expiresAt: EXPIRES_AT })];

    expect(selectAlertHistory(alerts, EXPIRY_TIME + 30 * DAY_MS)).toEqual(alerts);
    expect(selectAlertHistory(alerts, EXPIRY_TIME + 30 * DAY_MS + 1)).toEqual([]);
});

test('selectAlertHistory lists the most recently ended alert first', () => {
    const expired = buildAlert({ expiresAt: EXPIRES_AT });
    const cancelled = buildAlert({ status: 'cancelled', updatedAt: '2030-01-11T00:00:00Z' });

    const history = selectAlertHistory([expired, buildAlert(), cancelled], EXPIRY_TIME + DAY_MS);

    expect(history).toEqual([cancelled, expired]);
});

test('findNextExpiryTime ignores alerts that have expired or never expire', () => {
    const alerts = [null, '2030-01-01T00:00:00Z', '2031-01-01T00:00:00Z', EXPIRES_AT].map(
        expiresAt => buildAlert({ expiresAt }),
    );

    expect(findNextExpiryTime(alerts, EXPIRY_TIME - 1)).toBe(EXPIRY_TIME);
});

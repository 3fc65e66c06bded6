import { buildAlert, buildPushData } from '../../../../dev/testing/alertBuilders';
import { mergePushedAlerts, parsePushedAlert } from '../pushedAlerts';

const ALERT = buildAlert({ issuedAt: '2030-01-01T00:00:00.123456+00:00' });
const ALL_CLEAR = {
    ...ALERT,
    status: 'cancelled',
    updatedAt: '2030-01-01T01:00:00Z',
    body: '',
    cancellationMessage: 'The leak is fixed.',
};

test.each([ALERT, ALL_CLEAR])('parsePushedAlert restores an alert that is $status', alert => {
    expect(parsePushedAlert(buildPushData(alert))).toEqual(alert);
});

test('parsePushedAlert returns null for incomplete data', () => {
    expect(parsePushedAlert({ alertId: 'gas-leak' })).toBeNull();
});

test('mergePushedAlerts keeps a push that a list fetched just afterwards lacks', () => {
    expect(mergePushedAlerts([], 3000, [{ alert: ALERT, receivedAt: 1000 }])).toEqual([ALERT]);
});

test('mergePushedAlerts drops a push that a list fetched a minute later lacks', () => {
    expect(mergePushedAlerts([], 61_000, [{ alert: ALERT, receivedAt: 1000 }])).toEqual([]);
});

test('mergePushedAlerts prefers a pushed all-clear to the older listed version', () => {
    const receivedPushes = [{ alert: ALL_CLEAR, receivedAt: 1000 }];

    expect(mergePushedAlerts([ALERT], 2000, receivedPushes)).toEqual([ALL_CLEAR]);
});

test('mergePushedAlerts does not revive a cancelled alert from its old push', () => {
    const receivedPushes = [{ alert: ALERT, receivedAt: 2000 }];

    expect(mergePushedAlerts([ALL_CLEAR], 1000, receivedPushes)).toEqual([ALL_CLEAR]);
});

test('mergePushedAlerts prefers the full listed text to the truncated pushed text', () => {
    const receivedPushes = [{ alert: { ...ALERT, body: 'Leave…' }, receivedAt: 2000 }];

    expect(mergePushedAlerts([ALERT], 1000, receivedPushes)).toEqual([ALERT]);
});

import fc from 'fast-check';

import { buildAdvisory, buildAlert } from '../../../../dev/testing/alertBuilders';
import { selectBannerAlerts } from '../alertRanking';

const issueOnDay = day => ({ issuedAt: `2030-01-0${day}T00:00:00Z` });

test('selectBannerAlerts ranks by severity, campus and age for any input order', () => {
    const expectedAlerts = [
        buildAlert({ campusId: null, ...issueOnDay(2) }),
        buildAlert({ campusId: 'north', ...issueOnDay(1) }),
        buildAlert({ campusId: 'harbor', ...issueOnDay(3) }),
        buildAdvisory({ campusId: 'north', ...issueOnDay(5) }),
        buildAdvisory({ campusId: null, ...issueOnDay(4) }),
    ];

    fc.assert(
        fc.property(fc.shuffledSubarray(expectedAlerts, { minLength: 5 }), alerts => {
            expect(selectBannerAlerts(alerts, 'north')).toEqual(expectedAlerts);
        }),
        { seed: 1 },
    );
});

test("selectBannerAlerts omits info alerts and other campuses' advisories", () => {
    const alerts = [buildAlert({ severity: 'info' }), buildAdvisory({ campusId: 'harbor' })];

    expect(selectBannerAlerts(alerts, 'north')).toEqual([]);
});

test('selectBannerAlerts keeps emergencies when no campus is selected', () => {
    const emergency = buildAlert();

    expect(selectBannerAlerts([buildAdvisory(), emergency], null)).toEqual([emergency]);
});

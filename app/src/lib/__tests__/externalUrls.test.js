import { buildEmailUrl, buildPhoneUrl, isOpenableUrl } from '../externalUrls';

test.each(['https://a.example/x', 'HTTP://a.example', 'tel:911', 'mailto:a@b.example'])(
    'isOpenableUrl accepts %s',
    url => {
        expect(isOpenableUrl(url)).toBe(true);
    },
);

test.each(['javascript:void(0)', 'file:///a', 'intent://a', 'campusguide://map', 'tel:', '', null])(
    'isOpenableUrl rejects %p',
    url => {
        expect(isOpenableUrl(url)).toBe(false);
    },
);

test.each([
    ['911', 'tel:911'],
    ['+1 (312) 555-0100', 'tel:+13125550100'],
    ['312.555.0100 ext. 12', 'tel:3125550100,12'],
    ['555-0100 x7', 'tel:5550100,7'],
    ['#77', 'tel:%2377'],
])('buildPhoneUrl converts %s to %s', (phone, expectedUrl) => {
    expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('buildEmailUrl encodes the characters that would start a mailto: field', () => {
    expect(buildEmailUrl('a@b.example?subject=x')).toBe('mailto:a@b.example%3Fsubject%3Dx');
});

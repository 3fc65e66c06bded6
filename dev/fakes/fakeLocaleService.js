export function createFakeLocaleService() {
    let regionCode = 'US';
    return {
        getRegionCode: () => regionCode,
        setRegionCode(nextRegionCode) {
            regionCode = nextRegionCode;
        },
    };
}

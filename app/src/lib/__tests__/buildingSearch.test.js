import { buildBuilding } from '../../../../dev/testing/mapBuilders';
import { createSearchIndex, searchBuildings } from '../buildingSearch';

function search(query, buildings) {
    const searchIndex = createSearchIndex(
        buildings.map(overrides => buildBuilding({ code: '', departments: [], ...overrides })),
    );
    return searchBuildings(searchIndex, query, 'north');
}

const searchNames = (query, buildings) =>
    search(query, buildings).map(({ building }) => building.name);

describe('searchBuildings', () => {
    it.each([
        ['MAIN lib', 'Main Library'],
        ['library main', 'Main Library'],
        ['cafe', 'Café Müller'],
        ['müller', 'Cafe Muller'],
        ['strauss', 'Strauß Hall'],
        ['soren', 'Søren House'],
        ['st marys', 'St. Mary’s Chapel'],
        ['bibliothek', 'Universitätsbibliothek'],
        ['図書', '中央図書館'],
    ])('finds "%s" in "%s"', (query, name) => {
        expect(searchNames(query, [{ name }, { name: 'Gymnasium' }])).toEqual([name]);
    });

    it('ranks an exact code before a name prefix', () => {
        const buildings = [{ name: 'Artemis Hall' }, { name: 'Studio Building', code: 'ART' }];
        expect(searchNames('art', buildings)).toEqual(['Studio Building', 'Artemis Hall']);
    });

    it('ranks a name before a department', () => {
        const buildings = [
            { name: 'Annex', departments: ['Law Clinic'] },
            { name: 'School of Law' },
        ];
        expect(searchNames('law', buildings)).toEqual(['School of Law', 'Annex']);
    });

    it("lists other campuses' matches last", () => {
        const buildings = [
            { name: 'Library', code: 'LIB', campusId: 'harbor' },
            { name: 'Main Library' },
        ];
        expect(searchNames('lib', buildings)).toEqual(['Main Library', 'Library']);
    });

    it('returns the department that matched', () => {
        const [match] = search('chem', [{ departments: ['Physics', 'Chemistry'] }]);
        expect(match.department).toBe('Chemistry');
    });

    it.each(['', '  ', '(', '.*', '\\'])('returns nothing for "%s"', query => {
        expect(search(query, [{ name: 'Main Library' }])).toEqual([]);
    });
});

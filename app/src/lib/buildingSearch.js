// Letters that Unicode decomposition does not reduce to a base letter.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

const RANKS = { exactCode: 0, namePrefix: 1, nameWords: 2, department: 3, substring: 4 };

function normalizeText(text) {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’.]/g, '')
        .replace(/[ßæœøłđı]/g, letter => LETTER_REPLACEMENTS[letter])
        .replace(/[\s,;:/()&–—-]+/g, ' ')
        .trim();
}

function hasWordPrefixes(text, queryWords) {
    return queryWords.every(word => ` ${text}`.includes(` ${word}`));
}

/** Normalizes each building's text once, so that a keystroke only compares strings. */
export function createSearchIndex(buildings) {
    return buildings.map(building => ({
        building,
        code: normalizeText(building.code),
        name: normalizeText(building.name),
        departments: building.departments.map(normalizeText),
    }));
}

function matchEntry({ building, code, name, departments }, query) {
    const queryWords = query.split(' ');
    if (code === query) {
        return { building, rank: RANKS.exactCode };
    }
    if (name.startsWith(query)) {
        return { building, rank: RANKS.namePrefix };
    }
    if (hasWordPrefixes(`${name} ${code}`, queryWords)) {
        return { building, rank: RANKS.nameWords };
    }
    const departmentIndex = departments.findIndex(department =>
        hasWordPrefixes(`${department} ${name}`, queryWords),
    );
    if (departmentIndex !== -1) {
        const department = building.departments[departmentIndex];
        return { building, department, rank: RANKS.department };
    }
    return name.includes(query) ? { building, rank: RANKS.substring } : null;
}

/**
 * Returns `{ building, department }` for each match, best first, with other campuses after
 * `campusId`. `department` is set when the query matched a department and not the name or code.
 */
export function searchBuildings(searchIndex, query, campusId) {
    const normalizedQuery = normalizeText(query);
    if (normalizedQuery === '') {
        return [];
    }
    const getCampusRank = ({ building }) => (building.campusId === campusId ? 0 : 1);
    return searchIndex
        .map(entry => matchEntry(entry, normalizedQuery))
        .filter(match => match !== null)
        .sort((a, b) => getCampusRank(a) - getCampusRank(b) || a.rank - b.rank);
}

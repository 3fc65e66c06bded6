import { isDateKeyInRange } from './calendarDates';

/** Numbers the courses, so that a lecture and its lab share a color and other courses differ. */
function addCourseIndexes(classSessions) {
    const courseCodes = [...new Set(classSessions.map(({ courseCode }) => courseCode))].sort();
    return classSessions.map(classSession => ({
        ...classSession,
        courseIndex: courseCodes.indexOf(classSession.courseCode),
    }));
}

/** Returns terms, earliest first, each with the student's classSessions in it. */
export function groupClassSessionsByTerm(terms, classSessions) {
    return terms
        .map(term => ({
            ...term,
            classSessions: addCourseIndexes(
                classSessions.filter(({ termId }) => termId === term.id),
            ),
        }))
        .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

function hasClassSessions(term) {
    return term.classSessions.length > 0;
}

/** Leaves out past terms in which the student had no classes. */
export function listSelectableTerms(terms, todayKey) {
    return terms.filter(term => hasClassSessions(term) || term.endDate >= todayKey);
}

/**
 * Returns the term in progress, else the next one, else the latest one. Terms may overlap (a
 * semester and a law school's quarter), so one in which the student has classes is preferred.
 */
export function findDefaultTerm(terms, todayKey) {
    const unfinishedTerms = terms.filter(term => term.endDate >= todayKey);
    const currentTerms = unfinishedTerms.filter(term => isDateKeyInRange(todayKey, term));
    const candidateTerms = currentTerms.length > 0 ? currentTerms : unfinishedTerms;
    return candidateTerms.find(hasClassSessions) ?? candidateTerms[0] ?? terms.at(-1) ?? null;
}

/** Returns the time zone of most classes in the latest term that has any, or null. */
export function findMainTimeZone(terms) {
    const classSessions = terms.filter(hasClassSessions).at(-1)?.classSessions ?? [];
    const timeZones = classSessions.map(({ timezone }) => timezone);
    const countClasses = timeZone => timeZones.filter(other => other === timeZone).length;
    return [...timeZones].sort((a, b) => countClasses(b) - countClasses(a))[0] ?? null;
}

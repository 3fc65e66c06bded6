import { joinDetails } from './text';

export const PERSON_TYPE_LABELS = { faculty: 'Faculty', staff: 'Staff', student: 'Student' };

export const MAX_SEARCH_LENGTH = 100;
export const MAX_NOTE_LENGTH = 200;

const MIN_SEARCH_LENGTH = 2;
const NAME_PREFIX_PATTERN = /^(dr|prof|mr|mrs|ms|mx|rev)\.?$/i;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|ph\.?d|m\.?d)\.?$/i;

/** Counts code points, as the server does, so an emoji is one character. */
export function countCharacters(text) {
    return Array.from(text).length;
}

export function isSearchable(searchText) {
    return countCharacters(searchText.trim()) >= MIN_SEARCH_LENGTH;
}

/** `viewerId` is the signed-in user's id, or null. */
export function isPersonTypeVisible(personType, viewerId) {
    return personType !== 'student' || viewerId !== null;
}

/** On a shared phone, a saved student and its note are shown only to the user who saved them. */
export function isSavedContactVisible({ person, ownerId }, viewerId) {
    return isPersonTypeVisible(person.type, viewerId) && (ownerId === null || ownerId === viewerId);
}

export function formatPosition({ type, title, department }) {
    return joinDetails([title || PERSON_TYPE_LABELS[type], department]);
}

/** Splits a display name into the fields of a contact form. The last word is the family name. */
export function splitPersonName(name) {
    const words = name.split(/[\s,]+/).filter(Boolean);
    const prefix = words.length > 1 && NAME_PREFIX_PATTERN.test(words[0]) ? words.shift() : '';
    const lastWord = words[words.length - 1];
    const suffix = words.length > 2 && NAME_SUFFIX_PATTERN.test(lastWord) ? words.pop() : '';
    const familyName = words.length > 1 || prefix ? words.pop() : '';
    return { prefix, givenName: words.join(' '), familyName, suffix };
}

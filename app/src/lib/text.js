export function formatCount(count, singular, plural = `${singular}s`) {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name) {
    const words = name.split(/\s+/).filter(Boolean);
    const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
    return outerWords.map(word => Array.from(word)[0].toUpperCase()).join('');
}

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(details) {
    return details.filter(Boolean).join(' · ');
}

export function splitParagraphs(text) {
    return text
        .split(/\n\s*\n/)
        .map(paragraph => paragraph.trim())
        .filter(Boolean);
}

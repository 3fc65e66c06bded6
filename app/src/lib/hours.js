/** Puts each semicolon-separated rule of an opening hours text on its own line. */
export function formatHours(hours) {
    return hours.replace(/\s*;\s*/g, '\n').trim();
}

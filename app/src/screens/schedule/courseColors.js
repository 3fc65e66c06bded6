/** Returns the { tint, text } colors of a class from the theme's. A cancelled meeting is gray. */
export function getCourseColors(colors, { classSession, isCancelled = false }) {
    if (isCancelled) {
        return { tint: colors.surfaceMuted, text: colors.textSecondary };
    }
    return colors.categories[classSession.courseIndex % colors.categories.length];
}

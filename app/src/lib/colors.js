const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
function getRelativeLuminance(hexColor) {
    const [red, green, blue] = [1, 3, 5].map(offset => {
        const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstHexColor, secondHexColor) {
    const luminances = [firstHexColor, secondHexColor].map(getRelativeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white. The better of the two reaches 4.5:1 on every background. */
export function getContrastColor(backgroundHexColor) {
    const isWhiteBetter =
        getContrastRatio(backgroundHexColor, WHITE) >= getContrastRatio(backgroundHexColor, BLACK);
    return isWhiteBetter ? WHITE : BLACK;
}

/** Selects an entry of `categories` by hashing `key`, so the same key always has the same colors. */
export function getCategoryColors(categories, key) {
    const hash = Array.from(key).reduce(
        (total, character) => (total * 31 + character.codePointAt(0)) % 65_521,
        0,
    );
    return categories[hash % categories.length];
}

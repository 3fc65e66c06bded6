import { projectToScreen } from './mapCamera';

// Label placement for a map without tiles, where the engine has no glyphs to draw text with.
// A label is `{ id, coordinates, name, code, isSelected, canCoverPins }`. Sizes are in dp.

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 13;
export const LABEL_TOP_OFFSET = 8;
export const MIN_LABEL_ZOOM = 13;
export const MIN_NAME_ZOOM = 15.5;

const MAX_LABEL_COUNT = 40;
const MAX_LINE_LENGTH = 14;
const MAX_LINE_COUNT = 3;
const LABEL_GAP = 2;
const PIN_RADIUS = 5;

function estimateCharacterWidth(character) {
    if (/[iljtfr .,'I]/.test(character)) {
        return 0.38 * LABEL_FONT_SIZE;
    }
    if (/[mwMW]/.test(character) || character.codePointAt(0) >= 0x1100) {
        return LABEL_FONT_SIZE;
    }
    return (character === character.toLowerCase() ? 0.62 : 0.76) * LABEL_FONT_SIZE;
}

function estimateLineWidth(line) {
    return [...line].reduce((width, character) => width + estimateCharacterWidth(character), 6);
}

function wrapText(text) {
    const lines = [];
    for (const word of text.trim().split(/\s+/)) {
        if (lines.length > 0 && `${lines.at(-1)} ${word}`.length <= MAX_LINE_LENGTH) {
            lines.push(`${lines.pop()} ${word}`);
        } else {
            lines.push(word);
        }
    }
    return lines.length > MAX_LINE_COUNT
        ? [...lines.slice(0, MAX_LINE_COUNT - 1), `${lines[MAX_LINE_COUNT - 1]}…`]
        : lines;
}

function layOutLabel(label, text) {
    const lines = wrapText(text);
    const width = Math.ceil(Math.max(...lines.map(estimateLineWidth)));
    const height = lines.length * LABEL_LINE_HEIGHT;
    const box = {
        x: label.point.x - width / 2,
        y: label.point.y + LABEL_TOP_OFFSET,
        width,
        height,
    };
    return { ...label, lines, box };
}

function getPinBox({ point }) {
    const size = 2 * PIN_RADIUS;
    return { x: point.x - PIN_RADIUS, y: point.y - PIN_RADIUS, width: size, height: size };
}

function hasOverlap(a, b) {
    return (
        a.x < b.x + b.width + LABEL_GAP &&
        b.x < a.x + a.width + LABEL_GAP &&
        a.y < b.y + b.height + LABEL_GAP &&
        b.y < a.y + a.height + LABEL_GAP
    );
}

/**
 * Returns the labels that fit in `viewport` without covering each other or a pin, each with its
 * `lines` and `box`. Earlier labels have priority. A label shows its name if there is room after
 * every label has been tried with its code.
 */
export function placeLabels(labels, viewport, size) {
    if (viewport.zoom < MIN_LABEL_ZOOM) {
        return [];
    }
    const visibleLabels = labels
        .map(label => ({ ...label, point: projectToScreen(label.coordinates, viewport) }))
        .filter(({ point }) => Math.abs(point.x) < size.width / 2)
        .filter(({ point }) => Math.abs(point.y) < size.height / 2);
    const pinBoxes = visibleLabels.map(getPinBox);
    const placedLabels = new Map();

    const placeIfFree = candidate => {
        const coversLabel = [...placedLabels.values()].some(
            other => other.id !== candidate.id && hasOverlap(other.box, candidate.box),
        );
        const coversPin = pinBoxes.some(pinBox => hasOverlap(pinBox, candidate.box));
        if (!coversLabel && (!coversPin || candidate.canCoverPins)) {
            placedLabels.set(candidate.id, candidate);
        }
    };

    for (const label of visibleLabels) {
        if (placedLabels.size < MAX_LABEL_COUNT) {
            placeIfFree(
                layOutLabel(label, label.isSelected ? label.name : label.code || label.name),
            );
        }
    }
    if (viewport.zoom >= MIN_NAME_ZOOM) {
        [...placedLabels.values()].forEach(label => placeIfFree(layOutLabel(label, label.name)));
    }
    return [...placedLabels.values()];
}

import { z } from 'zod';

/** Schema of a stored list that starts empty and drops only the items that are unreadable. */
export function zStoredList(itemSchema) {
    return z
        .array(itemSchema.nullable().catch(null))
        .catch([])
        .transform(items => items.filter(item => item !== null));
}

import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Calls `callback(directory)` with a new directory, and deletes that directory afterwards. */
export async function withTemporaryDirectory(callback) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-guide-'));
    try {
        return await callback(directory);
    } finally {
        fs.rmSync(directory, { recursive: true, force: true });
    }
}

// Rewrites the bundled emergency checklist and contacts from a university's server.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { ROOT_DIRECTORY } from './paths.mjs';

const USAGE = 'usage: npm run update:emergency-bundle -- API_URL [--output FILE]';
const REQUEST_TIMEOUT_MS = 15_000;
// 555-0100 to 555-0199 are reserved for fiction, and the demo university uses them.
const FICTIONAL_NUMBER_PATTERN = /55501\d\d$/;

async function loadResponseSchemas() {
    const text = await readFile(path.join(ROOT_DIRECTORY, 'server/openapi.json'), 'utf8');
    const { ChecklistItem, EmergencyContact } = JSON.parse(text).components.schemas;
    return {
        checklistItemSchema: z.fromJSONSchema(ChecklistItem),
        contactSchema: z.fromJSONSchema(EmergencyContact),
    };
}

async function fetchList(url, recordSchema) {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}`);
    const result = z.array(recordSchema).safeParse(await response.json());
    if (!result.success) throw new Error(`GET ${url}: ${z.prettifyError(result.error)}`);
    return result.data;
}

function checkContacts(contacts) {
    if (contacts.length === 0) throw new Error('the server has no emergency contacts');
    for (const { id, phone } of contacts) {
        if (FICTIONAL_NUMBER_PATTERN.test(phone.replace(/\D/g, ''))) {
            throw new Error(`the contact "${id}" has the fictional number ${phone}`);
        }
    }
}

async function updateBundle() {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: {
            output: {
                type: 'string',
                default: path.join(ROOT_DIRECTORY, 'app/assets/emergency.json'),
            },
        },
    });
    if (positionals.length !== 1) throw new Error(USAGE);
    const apiUrl = positionals[0].replace(/\/$/, '');

    const { checklistItemSchema, contactSchema } = await loadResponseSchemas();
    const checklistItems = await fetchList(`${apiUrl}/checklist-items`, checklistItemSchema);
    const emergencyContacts = await fetchList(`${apiUrl}/emergency-contacts`, contactSchema);
    checkContacts(emergencyContacts);

    const bundle = JSON.parse(await readFile(values.output, 'utf8'));
    bundle.emergencyContacts = emergencyContacts;
    if (checklistItems.length > 0) bundle.checklistItems = checklistItems;
    else console.log('The server has no checklist, so the bundled one is kept.');
    await writeFile(values.output, `${JSON.stringify(bundle, null, 4)}\n`);
    console.log(
        `Wrote ${bundle.checklistItems.length} checklist items and ` +
            `${emergencyContacts.length} contacts to ${values.output}`,
    );
}

try {
    await updateBundle();
} catch (error) {
    console.error(`The bundle is unchanged: ${error.message} ${error.cause?.code ?? ''}`);
    process.exitCode = 1;
}

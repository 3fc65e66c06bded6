import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve('scripts/updateEmergencyBundle.mjs');
const ORIGINAL_BUNDLE = { checklistItems: [{ id: 'original' }], emergencyContacts: [] };
const ITEM = { id: 'alarm', scenario: 'Fire', text: 'Pull the alarm', order: 1 };
const CONTACT = { id: 'services', campusId: null, label: 'Police', phone: '911', order: 1 };

/** Runs the script against a loopback server, and returns its exit code and the bundle. */
async function updateBundle(checklistItems, contacts) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'emergency-bundle-'));
    const outputPath = path.join(directory, 'emergency.json');
    fs.writeFileSync(outputPath, JSON.stringify(ORIGINAL_BUNDLE));
    const bodiesByPath = { '/checklist-items': checklistItems, '/emergency-contacts': contacts };
    const server = http.createServer((request, response) =>
        response.end(JSON.stringify(bodiesByPath[request.url])),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const apiUrl = `http://127.0.0.1:${server.address().port}`;
    const child = execFile(process.execPath, [SCRIPT_PATH, apiUrl, '--output', outputPath]);
    const [exitCode] = await once(child, 'close');

    const bundle = JSON.parse(fs.readFileSync(outputPath, 'utf8'));
    server.close();
    fs.rmSync(directory, { recursive: true });
    return { exitCode, bundle };
}

test("updateEmergencyBundle writes the server's checklist and contacts", async () => {
    expect(await updateBundle([ITEM], [CONTACT])).toEqual({
        exitCode: 0,
        bundle: { checklistItems: [ITEM], emergencyContacts: [CONTACT] },
    });
});

test('updateEmergencyBundle keeps the bundled checklist when the server has none', async () => {
    const { bundle } = await updateBundle([], [CONTACT]);

    expect(bundle).toEqual({ ...ORIGINAL_BUNDLE, emergencyContacts: [CONTACT] });
});

test.each([
    ['empty', []],
    ['invalid', [{ id: 'services' }]],
    ['fictional', [{ ...CONTACT, phone: '(309) 555-0100' }]],
])('updateEmergencyBundle changes nothing when the contacts are %s', async (_name, contacts) => {
    expect(await updateBundle([ITEM], contacts)).toEqual({ exitCode: 1, bundle: ORIGINAL_BUNDLE });
});

// Generates server/openapi.json from the server, and the app's schemas and types from that file.
// With --check it writes nothing and fails when a committed file is out of date.
import { createClient } from '@hey-api/openapi-ts';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, ROOT_DIRECTORY } from './paths.mjs';
import { withTemporaryDirectory } from './temporaryDirectory.mjs';

async function generateContentsByPath(outputDirectory) {
    const openApiText = execFileSync(PYTHON_PATH, ['-m', 'campus_guide.openapi'], {
        encoding: 'utf8',
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    await createClient({
        input: JSON.parse(openApiText),
        output: outputDirectory,
        logs: { level: 'silent', file: false },
        plugins: [
            '@hey-api/typescript',
            { name: 'zod', dates: { offset: true }, requests: false, responses: false },
        ],
    });
    const readOutput = fileName => fs.readFileSync(path.join(outputDirectory, fileName), 'utf8');
    return {
        'server/openapi.json': openApiText,
        'app/src/api/generated/schemas.js': readOutput('zod.gen.ts'),
        'app/src/api/generated/types.d.ts': readOutput('types.gen.ts'),
    };
}

const contentsByPath = await withTemporaryDirectory(generateContentsByPath);

for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
        fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
        console.error(`${relativePath} is out of date: run npm run generate:api`);
        process.exitCode = 1;
    }
}

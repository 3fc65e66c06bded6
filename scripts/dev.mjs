// Starts the dev API with its worker, Metro for the phone, and the browser preview.
// Arguments, such as --reset, are passed to dev/server/main.py.
import concurrently from 'concurrently';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expoCli.mjs';
import { PYTHON_PATH, ROOT_DIRECTORY } from './paths.mjs';

const apiPort = process.env.DEV_API_PORT ?? '5050';
const phonePort = process.env.DEV_PHONE_PORT ?? '8081';
const previewPort = process.env.DEV_PREVIEW_PORT ?? '8082';

function findLanAddress() {
    const addresses = Object.values(os.networkInterfaces()).flat();
    const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
    return lanAddress?.address ?? 'localhost';
}

if (!fs.existsSync(PYTHON_PATH)) {
    console.error("server/.venv does not exist: run 'poetry install --compile' in server/ first");
    process.exit(1);
}

const lanAddress = findLanAddress();
const publicApiUrl = `http://${lanAddress}:${apiPort}`;
const apiArgs = ['--host 0.0.0.0', `--port ${apiPort}`, `--public-url ${publicApiUrl}`];

console.log(`
Browser preview    http://localhost:${previewPort}
Development build  http://${lanAddress}:${phonePort}
API                ${publicApiUrl}
`);

const { result } = concurrently(
    [
        {
            name: 'api',
            command: [
                `"${PYTHON_PATH}" dev/server/main.py`,
                ...apiArgs,
                ...process.argv.slice(2),
            ].join(' '),
            cwd: ROOT_DIRECTORY,
        },
        {
            name: 'phone',
            command: `expo start --dev-client --port ${phonePort}`,
            cwd: path.join(ROOT_DIRECTORY, 'dev/phone'),
            env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: apiPort },
        },
        {
            name: 'preview',
            command: `expo start --web --port ${previewPort}`,
            cwd: path.join(ROOT_DIRECTORY, 'dev/web'),
            env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
        },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

// concurrently has already printed the failing command and its output.
result.catch(() => {
    process.exitCode = 1;
});

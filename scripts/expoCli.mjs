import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths.mjs';

// The project uses no Expo account or hosted service, so the CLI never needs the network.
export const EXPO_ENVIRONMENT = { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs the Expo CLI to completion in `projectDirectory`, relative to the repository root. */
export function runExpo(projectDirectory, args, environment = {}) {
    execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
        cwd: path.resolve(ROOT_DIRECTORY, projectDirectory),
        env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1', EXPO_NO_DOTENV: '1', ...environment },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

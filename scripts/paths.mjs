import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

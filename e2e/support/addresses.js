// E2E_PREVIEW_URL and E2E_API_URL name servers that already run; the run starts the others.
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://127.0.0.1:8092';
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:5092';

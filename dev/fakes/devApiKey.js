// Must match DEV_API_KEY in dev/server/campus_guide_dev/demo/alerts.py.
export const DEV_API_KEY_HEADERS = { Authorization: 'Bearer dev-api-key' };

// Enforced on both sides: the page script refuses early, and the app does not trust the page.
export const MAX_FILE_BYTES = 25 * 1024 * 1024

/** A browser has no development menu. */
export function registerDevMenuItem(): void {}

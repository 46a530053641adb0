/** A browser holds temporary files as blobs, which end with the page. */
export function deleteTemporaryFiles(): void {}

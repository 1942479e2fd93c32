// In a browser, the site sends a sake's words ahead of the app, and they cover it until it has something to show.

export const endPreview = (): void => undefined;

/** Settled from the start where there is no preview. */
export const previewEnded = Promise.resolve();

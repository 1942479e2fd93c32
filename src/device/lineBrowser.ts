/** Opens this page in the phone's own browser. Null anywhere but inside LINE's. */
export const leaveLineBrowser: (() => void) | null = null;

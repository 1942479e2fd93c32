/** What one account keeps on the phone, by slice. Any of it may be missing. */
export type Slices = Record<string, object | undefined>;

export type Migration = (slices: Slices, userId: string) => Slices;

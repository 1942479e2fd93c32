import { SECOND } from '../../domain/time';

/** Code that a phone has from the start, and that a browser fetches when it is first needed. */
export interface Chunk<Code> {
  /** Undefined until it has loaded. */
  held: () => Code | undefined;
  load: () => Promise<Code>;
}

export const RETRY_INTERVAL = 3 * SECOND;

export const builtIn = <Code>(held: () => Code): Chunk<Code> => ({
  held,
  load: () => Promise.resolve(held()),
});

export function fetched<Code>(download: () => Promise<Code>): Chunk<Code> {
  let code: Code | undefined;
  return { held: () => code, load: async () => (code ??= await download()) };
}

/** Keeps trying for as long as it takes. */
export async function whenLoaded<Code>(chunk: Chunk<Code>): Promise<Code> {
  for (;;) {
    const code = await chunk.load().catch(() => undefined);
    if (code) return code;
    await new Promise((resume) => setTimeout(resume, RETRY_INTERVAL));
  }
}

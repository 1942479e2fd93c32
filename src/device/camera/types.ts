import type { ReactNode } from 'react';

export type CameraTrouble = 'denied' | 'missing' | 'failed';

/** Called for every frame that shows QR codes, so many times a second while one is in view. */
export type CodesListener = (codes: string[]) => void;

export interface Torch {
  lit: boolean;
  toggle: () => void;
}

interface QrCamera {
  /** The live picture, which fills its parent. */
  preview: ReactNode;
  trouble: CameraTrouble | null;
  torch: Torch | null;
  retry: () => void;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => void) | null;
}

export type UseQrCamera = (options: { active: boolean; onCodes: CodesListener }) => QrCamera;

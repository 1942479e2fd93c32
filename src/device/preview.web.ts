import type * as native from './preview';

const preview = document.getElementById('preview');
let announceEnd: (() => void) | undefined;

export const previewEnded: typeof native.previewEnded = preview
  ? new Promise((resolve) => (announceEnd = resolve))
  : Promise.resolve();

export const endPreview: typeof native.endPreview = () => {
  preview?.remove();
  announceEnd?.();
};

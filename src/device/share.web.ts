import type * as native from './share';

/** False if the browser would not open its share sheet, as when the tap was too long ago. */
async function offerToShare(file: File): Promise<boolean> {
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

/** A phone's browser offers a picture to its other apps. Anything else is downloaded. */
export const shareFile: typeof native.shareFile = async ({ fileName, mimeType, base64 }) => {
  if (mimeType.startsWith('image/') && matchMedia('(pointer: coarse)').matches) {
    const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    if (await offerToShare(new File([bytes], fileName, { type: mimeType }))) return;
  }
  const link = document.createElement('a');
  link.href = `data:${mimeType};base64,${base64}`;
  link.download = fileName;
  link.click();
};

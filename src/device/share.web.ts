import type * as native from './share';

/** A browser downloads the file. */
export const shareFile: typeof native.shareFile = ({ fileName, mimeType, base64 }) => {
  const link = document.createElement('a');
  link.href = `data:${mimeType};base64,${base64}`;
  link.download = fileName;
  link.click();
  return Promise.resolve();
};

import type * as native from './pdf';

const FRAME_ID = 'printed-page';

/** A browser makes its PDFs in the print dialog. */
export const sharePdf: typeof native.sharePdf = async ({ html, fileName }) => {
  // Safari returns from `print` while its dialog still needs the frame, so each frame stays until the next.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: fileName,
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};

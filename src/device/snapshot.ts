import type { RefObject } from 'react';
import type { View } from 'react-native';
import { shareFile } from './share';
import { captureRef } from './viewShot';

/** Shares a picture of a view, which must be `collapsable={false}` for Android to find it. */
export async function shareSnapshot(view: RefObject<View | null>, name: string): Promise<void> {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  await shareFile({ fileName: `${name}.png`, mimeType: 'image/png', base64 });
}

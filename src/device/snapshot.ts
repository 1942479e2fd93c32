import type { RefObject } from 'react';
import type { View } from 'react-native';
import { shareFile } from './share';

/** Shares a picture of a view, which must be `collapsable={false}` for Android to find it. */
export async function shareSnapshot(view: RefObject<View | null>, name: string): Promise<void> {
  // In a browser this brings a whole HTML renderer, which guests should not have to download.
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  await shareFile({ fileName: `${name}.png`, mimeType: 'image/png', base64 });
}

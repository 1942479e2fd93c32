import Share from 'react-native-share';

interface SharedFile {
  /** With its extension. */
  fileName: string;
  mimeType: string;
  base64: string;
}

/** Opens the system's share sheet. Dismissing it is no error. */
export async function shareFile({ fileName, mimeType, base64 }: SharedFile): Promise<void> {
  await Share.open({
    urls: [`data:${mimeType};base64,${base64}`],
    // The library makes a path of the name, and a sake's name may hold a slash.
    filenames: [fileName.replace(/[\\/:*?"<>|]/g, '_')],
    type: mimeType,
    // Android's file provider serves only the app's internal cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

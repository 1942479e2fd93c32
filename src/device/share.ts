import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

interface SharedFile {
  /** With its extension. */
  fileName: string;
  mimeType: string;
  base64: string;
}

/** Opens the system's share sheet. Dismissing it is no error. */
export async function shareFile({ fileName, mimeType, base64 }: SharedFile): Promise<void> {
  // A real file keeps its name on both platforms. The name may be a sake's, so it must not read as a path,
  // nor hold a square bracket, which Android refuses in a file's address.
  const file = new File(Paths.cache, fileName.replace(/[\\/:*?"<>|#%[\]]/g, '_'));
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
}

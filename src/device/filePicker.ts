import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  readBase64: () => Promise<string>;
}

/** Offers every file, because Android's providers disagree about the type of a CSV. Null if none was chosen. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, readBase64: () => file.base64() };
}

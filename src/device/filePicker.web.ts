import { getDocumentAsync } from 'expo-document-picker';
import type * as native from './filePicker';

export const pickFile: typeof native.pickFile = async () => {
  const asset = (await getDocumentAsync({ base64: true })).assets?.[0];
  if (!asset) return null;
  const [, base64 = ''] = (asset.base64 ?? '').split(',');
  return { name: asset.name, size: asset.size ?? 0, readBase64: () => Promise.resolve(base64) };
};

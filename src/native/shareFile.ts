import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { TextFile } from '@/services/appServices';

/** Opens the share sheet. Also resolves when the user dismisses it. */
export async function shareFile({ name, type, text }: TextFile): Promise<void> {
  const base64 = fromByteArray(new TextEncoder().encode(text));
  await Share.open({
    // With the singular `url` and `filename`, Android appends a second extension.
    urls: [`data:${type};base64,${base64}`],
    filenames: [name],
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

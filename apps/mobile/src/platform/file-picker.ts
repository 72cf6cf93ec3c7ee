import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface ChosenFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. The original stays. */
  release(): void;
}

export interface FilePicker {
  /** Resolves to an empty list when the member cancels. */
  pickFiles(): Promise<ChosenFile[]>;
}

// No type filter: devices disagree on the MIME types of CSV and ZIP, and would grey such files out.
async function pickAssets(): Promise<DocumentPickerAsset[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return assets ?? [];
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFiles() {
      return (await pickAssets()).map(({ name, uri }) => {
        const copy = new File(uri);
        return {
          name,
          byteCount: copy.size,
          readBytes: () => copy.bytes(),
          release: () => copy.delete(),
        };
      });
    },
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFiles() {
      return (await pickAssets()).map(({ name, uri, size = 0 }) => ({
        name,
        byteCount: size,
        readBytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
        release: () => URL.revokeObjectURL(uri),
      }));
    },
  };
}

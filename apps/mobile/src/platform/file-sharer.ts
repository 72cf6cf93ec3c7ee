import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharer {
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's own copies of shared files. */
  deleteSharedFiles(): Promise<void>;
}

export function createDeviceFileSharer(): FileSharer {
  const getDirectory = (): Directory => new Directory(Paths.cache, 'shared-files');

  async function deleteSharedFiles(): Promise<void> {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  }

  return {
    deleteSharedFiles,
    async shareFile({ name, mimeType, bytes }) {
      // The receiving app can read the file after the sheet has closed, so it stays until the next share.
      await deleteSharedFiles();
      const directory = getDirectory();
      directory.create();
      const file = new File(directory, name);
      file.create();
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
  };
}

export function createBrowserFileSharer(): FileSharer {
  let objectUrl: string | undefined;

  async function deleteSharedFiles(): Promise<void> {
    if (objectUrl) URL.revokeObjectURL(objectUrl);
  }

  return {
    deleteSharedFiles,
    async shareFile({ name, mimeType, bytes }) {
      await deleteSharedFiles();
      objectUrl = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      const link = document.createElement('a');
      link.href = objectUrl;
      link.download = name;
      link.click();
    },
  };
}

import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export interface Photo {
  /** A local URI, for a preview. */
  uri: string;
  base64: string;
}

export type PhotoPickResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' | 'denied' | 'unreadable' };

export interface PhotoPicker {
  /** Asks for the photo library permission, then for one photo cropped to a square. */
  pickPhoto(): Promise<PhotoPickResult>;
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto() {
      const permission = await requestMediaLibraryPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };

      // The picker rejects when it cannot load the chosen file as an image.
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsEditing: true,
        aspect: [1, 1],
        quality: 0.8,
        base64: true,
      }).catch(() => null);
      if (result?.canceled) return { status: 'cancelled' };

      const asset = result?.assets[0];
      if (!asset?.base64) return { status: 'unreadable' };
      return { status: 'picked', photo: { uri: asset.uri, base64: asset.base64 } };
    },
  };
}

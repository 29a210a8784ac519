import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePickerAsset, ImagePickerOptions, ImagePickerResult } from 'expo-image-picker';
import { ATTACHMENTS_PER_TASK } from '@/constants/limits';
import type { FilePicker, PickedFile } from '@/domain/ports/filePicker';
import { contentsOf, unclaimedPhotos } from './pickedFile';

const PHOTOS: ImagePickerOptions = { mediaTypes: ['images'] };

const toPhoto = (asset: Omit<ImagePickerAsset, 'width' | 'height'>): PickedFile => ({
  name: asset.fileName || 'Photo.jpg',
  mime: asset.mimeType || 'image/jpeg',
  sizeBytes: asset.fileSize ?? null,
  ...contentsOf(asset),
});

const photosIn = ({ assets }: ImagePickerResult): PickedFile[] => (assets ?? []).map(toPhoto);

export const picker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({
      multiple,
      // Android would copy on its main thread, before the size could be refused. iOS copies anyway.
      copyToCacheDirectory: false,
      // A browser would read the whole file into one string.
      base64: false,
    });
    return (assets ?? []).map((asset) => ({
      name: asset.name,
      mime: asset.mimeType || 'application/octet-stream',
      sizeBytes: asset.size ?? null,
      ...contentsOf(asset),
    }));
  },

  pickPhotos: async () =>
    photosIn(
      await launchImageLibraryAsync({
        ...PHOTOS,
        allowsMultipleSelection: true,
        selectionLimit: ATTACHMENTS_PER_TASK,
      }),
    ),

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? photosIn(await launchCameraAsync(PHOTOS)) : 'denied';
  },

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    if (result && 'assets' in result) return photosIn(result);
    // The library remembers its request only if its activity was destroyed, which a kill skips.
    return unclaimedPhotos().map((uri) => toPhoto({ uri }));
  },
};

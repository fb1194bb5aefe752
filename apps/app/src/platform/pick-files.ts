import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  duration?: number;
}

export const UNKNOWN_TYPE = 'application/octet-stream';

const imageOptions: ImagePickerOptions = {
  mediaTypes: ['images', 'videos'],
  quality: 0.8,
  // JPEG in place of an iPhone's HEIC, which customers' apps cannot show.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export async function pickDocuments(multiple = true): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType || UNKNOWN_TYPE,
  }));
}

export async function pickFromLibrary(): Promise<PickedFile[]> {
  return filesOf(await launchImageLibraryAsync({ ...imageOptions, allowsMultipleSelection: true }));
}

/** Null if the camera may not be used. */
export async function takePhoto(): Promise<PickedFile[] | null> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted
    ? filesOf(await launchCameraAsync({ ...imageOptions, mediaTypes: ['images'] }))
    : null;
}

function filesOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    mime: mimeType || 'image/jpeg',
  }));
}

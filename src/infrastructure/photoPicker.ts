import { Refusal } from '@tipahiya/domain/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.6;

/** Re-encoding also drops the EXIF data, which can hold the position where the photo was taken. */
async function encodePhoto({ assets }: ImagePickerResult): Promise<string | null> {
  if (!assets) return null;
  const [{ uri, width, height }] = assets;
  const size = width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS };
  try {
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return base64 ?? null;
  } catch {
    throw new Refusal('photo_unreadable');
  }
}

/** Resolves to a base64 JPEG, or null if the driver cancels. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  if (source === 'gallery') return encodePhoto(await launchImageLibraryAsync());
  if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
  return encodePhoto(await launchCameraAsync());
}

/** Returns the photo of a capture during which Android destroyed the app's activity. */
export async function recoverPendingPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? encodePhoto(result) : null;
}

import * as DocumentPicker from 'expo-document-picker';
import { Directory, File as DeviceFile, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

const MAX_PHOTO_WIDTH = 1600;

export type PickedFile = { name: string; uri: string; content: Blob };
export type DownloadedFile = { name: string; mediaType: string; bytes: ArrayBuffer };

/** Any type: phones label CSV files inconsistently, and the server reads the content. */
export async function pickDocument(): Promise<PickedFile | null> {
  const asset = (await DocumentPicker.getDocumentAsync({ base64: false })).assets?.[0];
  return asset ? { name: asset.name, uri: asset.uri, content: asset.file ?? new DeviceFile(asset.uri) } : null;
}

/** On a phone the result is a small JPEG, because the server reads no HEIC. */
export async function pickPhoto(): Promise<PickedFile | null> {
  const asset = (await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  if (asset.file) return { name: asset.file.name, uri: asset.uri, content: asset.file };

  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: Math.min(asset.width || MAX_PHOTO_WIDTH, MAX_PHOTO_WIDTH) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { name: 'photo.jpg', uri, content: new DeviceFile(uri) };
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function downloadInBrowser({ name, mediaType, bytes }: DownloadedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download in a browser, the share sheet on a phone. */
export async function saveFile(download: DownloadedFile): Promise<void> {
  if (Platform.OS === 'web') return downloadInBrowser(download);
  const file = new DeviceFile(getExportDirectory(), download.name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(new Uint8Array(download.bytes));
  await Sharing.shareAsync(file.uri, { mimeType: download.mediaType.split(';')[0] });
}

export function deleteSavedFiles(): void {
  if (Platform.OS !== 'web' && getExportDirectory().exists) getExportDirectory().delete();
}

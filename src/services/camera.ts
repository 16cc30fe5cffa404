import { Linking, Platform } from 'react-native';

import { WEB_APP_PATH } from '@contract/addresses';

/** Points the browser's decoder at our own copy of its WebAssembly. A phone decodes natively. */
export async function prepareBarcodeDecoder(): Promise<void> {
  if (Platform.OS === 'web') {
    const { prepareZXingModule } = await import('barcode-detector');
    // Expo's development server ignores the base path.
    const basePath = window.location.pathname.startsWith(`${WEB_APP_PATH}/`) ? WEB_APP_PATH : '';
    prepareZXingModule({ overrides: { locateFile: (name: string) => `${basePath}/${name}` } });
  }
}

/** Null in a browser, which has no way to its site settings. */
export const openCameraSettings: (() => void) | null = Platform.OS === 'web' ? null : () => void Linking.openSettings();

/** On a phone, focusing the scan field would cover the camera with the keyboard. */
export const KEEPS_SCAN_FIELD_FOCUSED = Platform.OS === 'web';

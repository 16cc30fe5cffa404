import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { createRepeatFilter } from '@/domain/scanning';
import { useLocale } from '@/i18n/useLocale';
import { openCameraSettings, prepareBarcodeDecoder } from '@/services/camera';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'code39', 'itf14', 'codabar'] };

type Props = { onScan: (code: string) => void; isPaused?: boolean };

/** A continuous camera scanner that reports a code once per showing. Without a camera it says how to get one. */
export function Scanner(props: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
  const [cameraState, setCameraState] = useState<'preparing' | 'ready' | 'failed'>('preparing');
  const [isNewScan] = useState(createRepeatFilter);
  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });
  useEffect(() => {
    prepareBarcodeDecoder().then(
      () => setCameraState('ready'),
      () => setCameraState('failed'),
    );
  }, []);
  useEffect(() => {
    // The user may be coming back from the system settings.
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'active' && openCameraSettings && refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission]);

  function handleBarcode({ data }: { data: string }): void {
    const { onScan, isPaused = false } = latestProps.current;
    if (isNewScan(data, Date.now(), isPaused)) onScan(data);
  }

  if (cameraState === 'failed')
    return <Notice icon="videocam-off-outline" title={t('scanner.unavailable')} text={t('scanner.typeInstead')} />;
  if (permission && !permission.granted) {
    const openSettings = permission.canAskAgain ? null : openCameraSettings;
    return (
      <Notice
        icon="videocam-off-outline"
        title={t('scanner.denied')}
        text={`${t(openCameraSettings ? 'scanner.enableOnPhone' : 'scanner.enableInBrowser')} ${t('scanner.typeInstead')}`}
      >
        <Button
          variant="quiet"
          isCompact
          label={t(openSettings ? 'scanner.openSettings' : 'scanner.allow')}
          onPress={openSettings ?? requestPermission}
        />
      </Notice>
    );
  }
  return (
    <View accessible role="img" aria-label={t('scanner.viewfinder')} style={styles.viewfinder}>
      {permission && cameraState === 'ready' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={() => setCameraState('failed')}
        />
      )}
      <View style={styles.aimingFrame} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  viewfinder: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: palette.heroTo,
  },
  aimingFrame: { width: 140, height: 140, borderRadius: RADII.card, borderWidth: 3, borderColor: palette.heroAccent },
}));

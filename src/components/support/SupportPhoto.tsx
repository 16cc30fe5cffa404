import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Overlay } from '@/components/ui/Overlay';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { getApiUrl } from '@/services/serverAddress';
import { getToken } from '@/stores/session';
import { RADII } from '@/theme/tokens';

/** Cached in memory only, so that no photo stays on the device after signing out. */
export function SupportPhoto({ photoUrl }: { photoUrl: string }): ReactNode {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const source = useMemo(
    () => ({ uri: getApiUrl() + photoUrl, headers: { Authorization: `Bearer ${getToken()}` } }),
    [photoUrl],
  );
  return (
    <>
      <Touchable aria-label={t('support.openPhoto')} onPress={() => setIsOpen(true)}>
        <Image source={source} accessibilityLabel={t('support.photo')} cachePolicy="memory" style={styles.thumbnail} />
      </Touchable>
      {isOpen && (
        <Overlay kind="dialog" title={t('support.photo')} onClose={() => setIsOpen(false)}>
          <Image
            source={source}
            accessibilityLabel={t('support.photo')}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.full}
          />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 200, height: 150, borderRadius: RADII.segment },
  full: { width: '100%', aspectRatio: 0.8 },
});

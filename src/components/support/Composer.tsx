import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorNotice } from '@/components/forms/WriteControls';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import { pickPhoto, type PickedFile } from '@/services/files';
import { useIsOnline } from '@/stores/connectivity';
import { setDraft, useDraft } from '@/stores/drafts';
import { showSnackbar } from '@/stores/snackbar';
import { GUTTER, RADII } from '@/theme/tokens';
import { MAX_SUPPORT_TEXT_LENGTH } from '@contract/limits';

/** Keeps its text and photo until the server has the message. */
export function Composer({ threadOwnerId }: { threadOwnerId: string }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const text = useDraft(threadOwnerId);
  const [attachment, setAttachment] = useState<PickedFile | null>(null);
  const send = useApiMutation('sendSupportMessage', () => {
    setDraft(threadOwnerId, '');
    setAttachment(null);
  });
  const isTooLong = text.trim().length > MAX_SUPPORT_TEXT_LENGTH;
  const canSend = isOnline && !send.isPending && !isTooLong && (text.trim() !== '' || attachment !== null);

  function attachPhoto(): void {
    pickPhoto().then(
      (picked) => setAttachment(picked ?? attachment),
      () => showSnackbar(t('errors.fileUnreadable')),
    );
  }

  return (
    <Column style={styles.frame}>
      <ErrorNotice error={send.error} />
      {attachment && (
        <Row>
          <Image
            source={{ uri: attachment.uri }}
            accessibilityLabel={t('support.photo')}
            cachePolicy="none"
            style={styles.preview}
          />
          <IconButton
            icon="trash-outline"
            label={t('support.removePhoto')}
            isDisabled={send.isPending}
            onPress={() => setAttachment(null)}
          />
        </Row>
      )}
      <Row>
        <IconButton
          icon="image-outline"
          label={t('support.attach')}
          isDisabled={send.isPending}
          onPress={attachPhoto}
        />
        <Column fills>
          <TextField
            label={t('support.message')}
            isLabelInside
            multiline
            value={text}
            readOnly={send.isPending}
            onChangeText={(value) => setDraft(threadOwnerId, value)}
            error={isTooLong ? t('validation.tooLong', { limit: MAX_SUPPORT_TEXT_LENGTH }) : undefined}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label={t('support.send')}
          isMain
          isDisabled={!canSend}
          onPress={() => send.submit({ threadOwnerId, text }, attachment?.content)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 8, paddingHorizontal: GUTTER },
  preview: { width: 64, height: 64, borderRadius: RADII.control },
});

import type { ReactNode } from 'react';

import { PasswordField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import { ENDPOINTS } from '@contract/endpoints';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const form = useValidatedForm(ENDPOINTS.changePassword.input, { currentPassword: '', newPassword: '' });
  const change = useApiMutation('changePassword', () => {
    showSnackbar(t('profile.passwordChanged'));
    onClose();
  });
  return (
    <FormSheet
      title={t('profile.changePassword')}
      submitLabel={t('common.save')}
      form={form}
      write={change}
      onSubmit={change.submit}
      onClose={onClose}
    >
      <PasswordField form={form} name="currentPassword" nextName="newPassword" label={t('fields.currentPassword')} />
      <PasswordField form={form} name="newPassword" label={t('fields.newPassword')} isNew />
    </FormSheet>
  );
}

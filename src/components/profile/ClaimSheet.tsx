import type { ReactNode } from 'react';

import { CodeField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import { ENDPOINTS } from '@contract/endpoints';

export function ClaimSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const form = useValidatedForm(ENDPOINTS.claimRosterRecord.input, { claimCode: '' });
  const claim = useApiMutation('claimRosterRecord', () => {
    showSnackbar(t('activity.recordsJoined'));
    onClose();
  });
  return (
    <FormSheet
      title={t('profile.claim')}
      submitLabel={t('join.submit')}
      form={form}
      write={claim}
      onSubmit={claim.submit}
      onClose={onClose}
    >
      <CodeField form={form} name="claimCode" label={t('fields.code')} hint={t('profile.claimLead')} />
    </FormSheet>
  );
}

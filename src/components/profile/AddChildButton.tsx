import type { ReactNode } from 'react';

import { CodeField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { SheetButton } from '@/components/forms/SheetButton';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { selectDiner } from '@/stores/balances';
import { showSnackbar } from '@/stores/snackbar';
import { ENDPOINTS } from '@contract/endpoints';

function AddChildSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const form = useValidatedForm(ENDPOINTS.linkChild.input, { studentNumber: '', linkCode: '' });
  const link = useApiMutation('linkChild', ({ child }) => {
    selectDiner(child.id);
    showSnackbar(t('children.linked', { name: child.firstName }));
    onClose();
  });
  return (
    <FormSheet
      title={t('children.add')}
      submitLabel={t('children.link')}
      form={form}
      write={link}
      onSubmit={link.submit}
      onClose={onClose}
    >
      <CodeField form={form} name="studentNumber" nextName="linkCode" label={t('fields.studentNumber')} />
      <CodeField form={form} name="linkCode" label={t('fields.linkCode')} hint={t('children.codeHint')} />
    </FormSheet>
  );
}

export function AddChildButton(): ReactNode {
  return (
    <SheetButton
      variant="main"
      icon="add"
      label={useLocale().t('children.add')}
      renderSheet={(onClose) => <AddChildSheet onClose={onClose} />}
    />
  );
}

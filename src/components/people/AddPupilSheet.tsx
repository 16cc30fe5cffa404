import type { ReactNode } from 'react';

import { CodeField, FormField, NameField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { allowEmpty } from '@/domain/validation';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { ENDPOINTS } from '@contract/endpoints';
import { cardNumberSchema } from '@contract/fields';

const formSchema = ENDPOINTS.addPupil.input.extend({ cardNumber: allowEmpty(cardNumberSchema) });

export function AddPupilSheet({ onAdded, onClose }: { onAdded: (id: string) => void; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const form = useValidatedForm(formSchema, {
    firstName: '',
    lastName: '',
    className: '',
    studentNumber: '',
    cardNumber: '',
  });
  const add = useApiMutation('addPupil', ({ profile }) => {
    onClose();
    onAdded(profile.id);
  });
  return (
    <FormSheet
      title={t('people.addPupil')}
      submitLabel={t('common.save')}
      form={form}
      write={add}
      onSubmit={add.submit}
      onClose={onClose}
    >
      <NameField form={form} name="firstName" nextName="lastName" />
      <NameField form={form} name="lastName" nextName="className" />
      <CodeField form={form} name="className" nextName="studentNumber" label={t('fields.className')} />
      <CodeField form={form} name="studentNumber" nextName="cardNumber" label={t('fields.studentNumber')} />
      <FormField
        form={form}
        name="cardNumber"
        label={t('fields.cardNumber')}
        hint={t('fields.optional')}
        inputMode="numeric"
      />
    </FormSheet>
  );
}

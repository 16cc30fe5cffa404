import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { CodeField, NameField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { allowEmpty } from '@/domain/validation';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import type { Person } from '@contract/endpoints/people';
import { classNameSchema, nameSchema, studentNumberSchema } from '@contract/fields';

const formSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  className: allowEmpty(classNameSchema),
  studentNumber: allowEmpty(studentNumberSchema),
});

export function EditPersonSheet({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const { id, firstName, lastName, className, studentNumber } = person;
  const form = useValidatedForm(formSchema, {
    firstName,
    lastName,
    className: className ?? '',
    studentNumber: studentNumber ?? '',
  });
  const [hasLeft, setHasLeft] = useState<boolean>();
  const edit = useApiMutation('editPerson', onClose);
  return (
    <FormSheet
      title={t('people.edit')}
      submitLabel={t('common.save')}
      form={form}
      write={edit}
      onSubmit={(values) => edit.submit({ id, hasLeft, ...values })}
      onClose={onClose}
    >
      <NameField form={form} name="firstName" nextName="lastName" />
      <NameField form={form} name="lastName" />
      {person.role === 'student' && (
        <>
          <CodeField form={form} name="className" nextName="studentNumber" label={t('fields.className')} />
          <CodeField form={form} name="studentNumber" label={t('fields.studentNumber')} />
          <ToggleRow
            label={t('people.hasLeft')}
            hint={t('people.hasLeftHint')}
            isOn={hasLeft ?? person.rosterStatus === 'left'}
            onChange={setHasLeft}
          />
        </>
      )}
    </FormSheet>
  );
}

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { EmailField, NameField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { ChoiceList } from '@/components/ui/ChoiceRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { ENDPOINTS } from '@contract/endpoints';

const formSchema = ENDPOINTS.inviteTeamMember.input;

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, language } = useLocale();
  const form = useValidatedForm(formSchema, { role: 'counter', firstName: '', lastName: '', email: '', language });
  const { value: role, onChange: setRole } = useController({ control: form.control, name: 'role' }).field;
  const invite = useApiMutation('inviteTeamMember', onClose);
  return (
    <FormSheet
      title={t('team.invite')}
      submitLabel={t('team.send')}
      form={form}
      write={invite}
      onSubmit={invite.submit}
      onClose={onClose}
    >
      <ChoiceList
        label={t('team.role')}
        values={formSchema.shape.role.options}
        selected={role}
        getLabel={(value) => t(`roles.${value}`)}
        getHint={(value) => t(`team.roleHints.${value}`)}
        onSelect={setRole}
      />
      <NameField form={form} name="firstName" nextName="lastName" />
      <NameField form={form} name="lastName" nextName="email" />
      <EmailField form={form} name="email" autoComplete="off" />
    </FormSheet>
  );
}

import { useState, type ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import type { Profile } from '@contract/models/people';

import { MovementFields, useMovementForm } from './MovementFields';
import { PupilChoices } from './PupilChoices';

export function TransferSheet({
  dinerId,
  siblings,
  onClose,
}: {
  dinerId: string;
  siblings: Profile[];
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const [toDinerId, setToDinerId] = useState(siblings[0]?.id ?? '');
  const form = useMovementForm();
  const transfer = useApiMutation('transferBalance', onClose);
  return (
    <FormSheet
      title={t('adjustment.transfer')}
      submitLabel={t('common.save')}
      form={form}
      write={transfer}
      onSubmit={(values) => transfer.submit({ id: dinerId, toDinerId, ...values })}
      onClose={onClose}
    >
      <PupilChoices pupils={siblings} selectedId={toDinerId} onSelect={setToDinerId} />
      <MovementFields form={form} />
    </FormSheet>
  );
}

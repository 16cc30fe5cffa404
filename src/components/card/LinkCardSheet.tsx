import { useState, type ReactNode } from 'react';

import { FormField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Scanner } from '@/components/scanner/Scanner';
import { Button } from '@/components/ui/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { playHaptic } from '@/services/feedback';
import { ENDPOINTS } from '@contract/endpoints';

const formSchema = ENDPOINTS.linkCard.input.pick({ cardNumber: true });

type Props = { endpoint: 'linkCard' | 'replaceCard'; dinerId: string; onClose: () => void };

export function LinkCardSheet({ endpoint, dinerId, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [isScanning, setIsScanning] = useState(false);
  const form = useValidatedForm(formSchema, { cardNumber: '' });
  const link = useApiMutation(endpoint, onClose);
  const target = endpoint === 'linkCard' ? { dinerId } : { id: dinerId };

  function fillFromScan(code: string): void {
    playHaptic('success');
    setIsScanning(false);
    form.setValue('cardNumber', code, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('card.link')}
      form={form}
      write={link}
      onSubmit={(values) => link.submit({ ...target, ...values })}
      onClose={onClose}
    >
      {isScanning ? (
        <Scanner onScan={fillFromScan} />
      ) : (
        <Button variant="quiet" icon="scan" label={t('card.scan')} onPress={() => setIsScanning(true)} />
      )}
      <FormField
        form={form}
        name="cardNumber"
        label={t('fields.cardNumber')}
        hint={t('card.numberHint')}
        inputMode="numeric"
        autoComplete="off"
      />
    </FormSheet>
  );
}

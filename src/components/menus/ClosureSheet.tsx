import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { FormField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { ErrorNotice } from '@/components/forms/WriteControls';
import { AppText } from '@/components/ui/AppText';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatDayTitle } from '@/domain/labels';
import type { EditableDay } from '@/domain/menuEditing';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import { reasonSchema } from '@contract/fields';

import { RefundPreview } from './RefundPreview';

const SCOPE_KINDS = ['day', 'dish', 'class'] as const;
const formSchema = z.object({ reason: reasonSchema });

export function ClosureSheet({ day, onClose }: { day: EditableDay; onClose: () => void }): ReactNode {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const [kind, setKind] = useState<(typeof SCOPE_KINDS)[number]>('day');
  const [dishOptionId, setDishOptionId] = useState<string>();
  const [className, setClassName] = useState<string>();
  const form = useValidatedForm(formSchema, { reason: '' });

  const scope = {
    date: day.date,
    dishOptionId: kind === 'dish' ? dishOptionId : undefined,
    className: kind === 'class' ? className : undefined,
  };
  // Without its dish or class, the scope would mean the whole day.
  const isScopeComplete = kind === 'day' || Boolean(scope.dishOptionId ?? scope.className);
  const classes = useApiQuery('listClasses', {}, { enabled: kind === 'class' }).data?.classes ?? [];
  const preview = useApiQuery('previewClosure', scope, { enabled: isScopeComplete, staleTime: 0 });
  const totals = isScopeComplete ? preview.data : undefined;
  const closure = useApiMutation('closeService', ({ refundedCount, refundedCents }) => {
    showSnackbar(t('closure.done', { count: refundedCount, amount: formatMoney(refundedCents) }));
    onClose();
  });

  return (
    <FormSheet
      title={t('closure.title')}
      isDestructive
      isDisabled={!totals}
      form={form}
      write={closure}
      onSubmit={(values) => closure.submit({ ...scope, ...values })}
      onClose={onClose}
    >
      <AppText color="muted">{formatDayTitle(day.date, locale)}</AppText>
      <SegmentedControl
        values={SCOPE_KINDS}
        selected={kind}
        getLabel={(value) => t(`closure.scopes.${value}`)}
        onSelect={setKind}
      />
      {kind === 'dish' && (
        <SingleChoiceChips
          label={t('menus.dishes')}
          values={day.options.map((dish) => dish.id)}
          getLabel={(id) => day.options.find((dish) => dish.id === id)?.name ?? ''}
          selected={dishOptionId}
          onSelect={setDishOptionId}
        />
      )}
      {kind === 'class' && (
        <SingleChoiceChips
          label={t('fields.className')}
          values={classes.map((schoolClass) => schoolClass.className)}
          getLabel={String}
          selected={className}
          onSelect={setClassName}
        />
      )}
      <FormField form={form} name="reason" label={t('fields.reason')} hint={t('fields.reasonHint')} />
      <ErrorNotice error={preview.error} />
      {totals && <RefundPreview totals={totals} />}
    </FormSheet>
  );
}

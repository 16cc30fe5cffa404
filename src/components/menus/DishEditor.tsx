import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { ConfirmButton } from '@/components/forms/ConfirmButton';
import { LeaveGuard } from '@/components/forms/LeaveGuard';
import { SheetButton } from '@/components/forms/SheetButton';
import { SubmitButton } from '@/components/forms/WriteControls';
import { Screen } from '@/components/shell/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footnote, Notice } from '@/components/ui/Notice';
import { formatDayTitle } from '@/domain/labels';
import { buildDayEdit, buildDishFormValues, dishFormSchema, type EditableDay } from '@/domain/menuEditing';
import { cacheMenuDay } from '@/hooks/menus';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useLocale } from '@/i18n/useLocale';
import type { Output } from '@contract/endpoints';

import { DishFields } from './DishFields';
import { DishPickerSheet } from './DishPickerSheet';

export function DishEditor({ day, dishId }: { day: EditableDay; dishId: string | undefined }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const storedDish = day.options.find((option) => option.id === dishId);
  const storedValues = buildDishFormValues(storedDish, locale);
  const [baseValues, setBaseValues] = useState(storedValues);
  const [isSaved, setIsSaved] = useState(false);
  const form = useValidatedForm(dishFormSchema, baseValues);
  const { isDirty } = useFormState({ control: form.control });
  const save = useApiMutation('saveMenuDay', finishEditing);
  // The day is kept current in the background, so another manager's change to this dish shows up here.
  const hasConflict = !isSaved && !save.isPending && JSON.stringify(storedValues) !== JSON.stringify(baseValues);

  function finishEditing(result: Output<'saveMenuDay'>): void {
    setIsSaved(true);
    cacheMenuDay(result);
  }

  function saveDish(dish: z.output<typeof dishFormSchema>): void {
    const options = storedDish
      ? day.options.map((option) => (option === storedDish ? { ...dish, id: option.id } : option))
      : [...day.options, dish];
    void save.submit(buildDayEdit(day, { options }));
  }

  function mergeStoredValues(): void {
    setBaseValues(storedValues);
    form.reset(storedValues, { keepDirtyValues: true });
    save.reset();
  }

  const footer = (
    <>
      {hasConflict && (
        <Notice title={t('dish.conflict')} text={t('dish.conflictHint')}>
          <Button variant="quiet" isCompact label={t('dish.loadChanges')} onPress={mergeStoredValues} />
        </Notice>
      )}
      <SubmitButton
        write={save}
        label={t('common.save')}
        isDisabled={hasConflict}
        onPress={form.handleSubmit(saveDish)}
      />
    </>
  );

  return (
    <Screen
      title={t(dishId ? 'dish.edit' : 'menus.addDish')}
      header={
        <AppText variant="strong" color="muted">
          {formatDayTitle(day.date, locale)}
        </AppText>
      }
      footer={footer}
    >
      {!dishId && (
        <SheetButton
          icon="time-outline"
          label={t('dish.usedBefore')}
          renderSheet={(onClose) => (
            <DishPickerSheet
              onPick={(dish) => form.reset(buildDishFormValues(dish, locale), { keepDefaultValues: true })}
              onClose={onClose}
            />
          )}
        />
      )}
      <DishFields form={form} bookedCount={storedDish?.bookedCount ?? 0} />
      {storedDish && storedDish.bookedCount > 0 && <Footnote text={t('dish.bookedHint')} />}
      {storedDish?.bookedCount === 0 && (
        <ConfirmButton
          variant="bare"
          icon="trash-outline"
          label={t('dish.delete')}
          question={{ text: storedDish.name, isDestructive: true }}
          endpoint="saveMenuDay"
          input={buildDayEdit(day, { options: day.options.filter((option) => option !== storedDish) })}
          onSuccess={finishEditing}
        />
      )}
      <LeaveGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}

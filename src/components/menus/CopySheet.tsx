import { useState, type ReactNode } from 'react';

import { DateField } from '@/components/calendar/DateField';
import { SubmitButton } from '@/components/forms/WriteControls';
import { Row } from '@/components/ui/Layout';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { joinFacts } from '@/domain/labels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useLocale } from '@/i18n/useLocale';
import { showSnackbar } from '@/stores/snackbar';
import { addDays, getWeekStart, type CalendarDate } from '@contract/rules/calendar';

const SPANS = ['week', 'day'] as const;

export function CopySheet({
  date,
  onCopied,
  onClose,
}: {
  date: CalendarDate;
  onCopied: (firstDate: CalendarDate) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocale();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('week');
  const [source, setSource] = useState(date);
  const [target, setTarget] = useState(addDays(date, 7));
  const input =
    span === 'week'
      ? { sourceDate: getWeekStart(source), targetDate: getWeekStart(target), dayCount: 7 }
      : { sourceDate: source, targetDate: target, dayCount: 1 };

  const copy = useApiMutation('copyMenus', ({ copiedDates, skippedDates }) => {
    const [firstDate] = copiedDates;
    if (!firstDate) return;
    showSnackbar(
      joinFacts(
        t('copy.copied', { count: copiedDates.length }),
        skippedDates.length > 0 && t('copy.skipped', { count: skippedDates.length }),
      ),
    );
    onCopied(firstDate);
    onClose();
  });

  return (
    <Overlay
      kind="sheet"
      title={t('copy.title')}
      onClose={onClose}
      footer={<SubmitButton write={copy} label={t('copy.action')} onPress={() => copy.submit(input)} />}
    >
      <SegmentedControl values={SPANS} selected={span} getLabel={(value) => t(`copy.${value}`)} onSelect={setSpan} />
      <Row wraps>
        <DateField label={t('copy.source')} date={input.sourceDate} onChange={setSource} />
        <DateField label={t('copy.target')} date={input.targetDate} onChange={setTarget} />
      </Row>
      {copy.data?.copiedDates.length === 0 && (
        <Notice title={t(copy.data.skippedDates.length > 0 ? 'copy.targetFull' : 'copy.sourceEmpty')} />
      )}
      <Footnote text={t('copy.hint')} />
    </Overlay>
  );
}

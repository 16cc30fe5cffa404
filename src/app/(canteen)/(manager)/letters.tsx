import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PrintLettersButton } from '@/components/people/PrintLettersButton';
import { ReadStatus } from '@/components/shell/ReadStatus';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { ChoiceList } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useLocale } from '@/i18n/useLocale';

const LETTER_KINDS = ['claim', 'link'] as const;
const ALL_CLASSES = '';

export default function LettersScreen(): ReactNode {
  const { t } = useLocale();
  const read = useApiQuery('listClasses', {});
  const classNames = read.data?.classes.map((schoolClass) => schoolClass.className) ?? [];
  const [kind, setKind] = useState<(typeof LETTER_KINDS)[number]>('claim');
  const [className, setClassName] = useState(ALL_CLASSES);
  const hasClasses = classNames.length > 0;

  return (
    <Screen
      title={t('letters.title')}
      footer={
        hasClasses && (
          <PrintLettersButton
            variant="main"
            label={t('letters.print')}
            input={{ kind, className: className || undefined }}
          />
        )
      }
    >
      <ReadStatus read={read} />
      {read.data && !hasClasses && (
        <EmptyState icon="print-outline" title={t('people.empty')}>
          <Button label={t('imports.roster.title')} onPress={() => router.replace('/import/roster')} />
        </EmptyState>
      )}
      {hasClasses && (
        <>
          <ChoiceList
            label={t('letters.title')}
            values={LETTER_KINDS}
            selected={kind}
            getLabel={(value) => t(`letters.${value}.title`)}
            getHint={(value) => t(`letters.${value}.hint`)}
            onSelect={setKind}
          />
          <SectionTitle title={t('fields.className')} />
          <SingleChoiceChips
            label={t('fields.className')}
            values={[ALL_CLASSES, ...classNames]}
            getLabel={(value) => value || t('letters.allClasses')}
            selected={className}
            onSelect={setClassName}
          />
        </>
      )}
    </Screen>
  );
}

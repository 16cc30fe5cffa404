import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ImportWizard } from '@/components/imports/ImportWizard';
import { RosterPreview } from '@/components/imports/RosterPreview';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useImport } from '@/hooks/useImport';
import { useLocale } from '@/i18n/useLocale';

export default function RosterImportScreen(): ReactNode {
  const { t } = useLocale();
  const flow = useImport('importRoster');
  const [leaversChoice, setLeaversChoice] = useState<boolean>();
  const { result } = flow;
  const leaverCount = result?.leavers.length ?? 0;
  // A file that lacks most of the roster is more likely one class than a new year.
  const marksLeavers = leaversChoice ?? leaverCount <= (result?.rows.length ?? 0);

  return (
    <ImportWizard
      kind="roster"
      flow={flow}
      hasChanges={Boolean(result?.changes.length) || (marksLeavers && leaverCount > 0)}
      applyOptions={{ partial: String(!marksLeavers) }}
      onNewFile={() => setLeaversChoice(undefined)}
      nextAction={
        <Button
          variant="quiet"
          icon="print-outline"
          label={t('letters.print')}
          onPress={() => router.replace('/letters')}
        />
      }
    >
      {leaverCount > 0 && !result?.applied && (
        <Card>
          <ToggleRow
            label={t('imports.roster.wholeSchool')}
            hint={t('imports.roster.wholeSchoolHint', { count: leaverCount })}
            isOn={marksLeavers}
            onChange={setLeaversChoice}
          />
        </Card>
      )}
      {result && <RosterPreview result={{ ...result, leavers: marksLeavers ? result.leavers : [] }} />}
    </ImportWizard>
  );
}

import { useState, type ReactNode } from 'react';

import { ImportWizard } from '@/components/imports/ImportWizard';
import { MenuPreview } from '@/components/imports/MenuPreview';
import { PublishButton } from '@/components/menus/DraftsNotice';
import { goHome } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { joinFacts } from '@/domain/labels';
import { useImport } from '@/hooks/useImport';
import { useLocale } from '@/i18n/useLocale';
import { ALLERGENS } from '@contract/vocabulary';

const EU_NUMBERING = { numbering: 'eu' } as const;

export default function MenuImportScreen(): ReactNode {
  const { t, formatAllergens } = useLocale();
  const flow = useImport('importMenus');
  const [usesEuNumbers, setUsesEuNumbers] = useState(false);
  const { result } = flow;
  const hasNumbers = usesEuNumbers || result?.problems.some((problem) => problem.code === 'allergen_numbers');
  const from = result?.days[0]?.date;
  const to = result?.days.at(-1)?.date;

  function changeNumbering(isEu: boolean): void {
    setUsesEuNumbers(isEu);
    flow.sendFile(isEu ? EU_NUMBERING : {});
  }

  return (
    <ImportWizard
      kind="menus"
      flow={flow}
      hasChanges={result?.days.some((day) => day.change === 'added' || day.change === 'replaced') ?? false}
      applyOptions={usesEuNumbers ? EU_NUMBERING : {}}
      // The confirmation holds for one file only.
      onNewFile={() => setUsesEuNumbers(false)}
      nextAction={
        from !== undefined &&
        to !== undefined && (
          <PublishButton label={t('imports.menus.publish')} range={{ from, to }} onPublished={goHome} />
        )
      }
    >
      {hasNumbers && !result?.applied && (
        <Card>
          <ToggleRow
            label={t('imports.menus.euNumbers')}
            hint={t('imports.menus.euNumbersHint')}
            isOn={usesEuNumbers}
            isDisabled={flow.isPending}
            onChange={changeNumbering}
          />
          <AppText variant="caption">
            {joinFacts(...ALLERGENS.map((allergen, index) => `${index + 1}\u00a0${formatAllergens([allergen])}`))}
          </AppText>
        </Card>
      )}
      {result && <MenuPreview result={result} />}
    </ImportWizard>
  );
}

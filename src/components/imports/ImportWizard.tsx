import type { ReactNode } from 'react';

import { DownloadButton } from '@/components/forms/DownloadButton';
import { OnlineButton } from '@/components/forms/WriteControls';
import { GrowingList } from '@/components/shell/GrowingList';
import { goBack } from '@/components/shell/navigation';
import { WizardFrame } from '@/components/shell/WizardFrame';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote, Notice } from '@/components/ui/Notice';
import { joinFacts } from '@/domain/labels';
import type { ImportFlow, ImportOptions } from '@/hooks/useImport';
import { useLocale } from '@/i18n/useLocale';
import { pickDocument } from '@/services/files';
import { showSnackbar } from '@/stores/snackbar';
import type { ImportProblem } from '@contract/models/imports';

const STEPS = ['choose', 'review', 'done'] as const;

type Props = {
  kind: 'roster' | 'menus';
  flow: ImportFlow;
  hasChanges: boolean;
  applyOptions: ImportOptions;
  onNewFile: () => void;
  nextAction: ReactNode;
  children: ReactNode;
};

function ProblemNotice({ problem: { line, column, value, code } }: { problem: ImportProblem }): ReactNode {
  const { t } = useLocale();
  return <ListRow title={joinFacts(t('imports.line', { line }), column, value)} hint={t(`importProblems.${code}`)} />;
}

export function ImportWizard({
  kind,
  flow,
  hasChanges,
  applyOptions,
  onNewFile,
  nextAction,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const { file, result, isPending } = flow;
  const problems = result?.problems ?? [];
  const reviewedStep = result?.applied ? 'done' : 'review';
  const step = result ? reviewedStep : 'choose';

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickDocument().catch(() => showSnackbar(t('errors.fileUnreadable')));
    if (!pickedFile) return;
    onNewFile();
    flow.previewFile(pickedFile);
  }

  const buttons = {
    choose: (
      <OnlineButton
        label={t(isPending ? 'imports.checking' : 'imports.choose')}
        isBusy={isPending}
        onPress={chooseFile}
      />
    ),
    review: (
      <OnlineButton
        label={t(isPending ? 'imports.working' : 'imports.action')}
        isBusy={isPending}
        isDisabled={problems.length > 0 || !hasChanges}
        onPress={() => flow.sendFile({ ...applyOptions, apply: 'true' })}
      />
    ),
    done: <Button label={t('common.done')} onPress={goBack} />,
  };

  return (
    <WizardFrame
      title={t(`imports.${kind}.title`)}
      stepIndex={STEPS.indexOf(step)}
      stepCount={STEPS.length}
      error={flow.error}
      onBack={step === 'done' ? undefined : goBack}
      nextButton={buttons[step]}
    >
      {step === 'choose' && (
        <>
          <AppText color="muted">{t(`imports.${kind}.lead`)}</AppText>
          <DownloadButton label={t('imports.template')} endpoint="getImportTemplate" input={{ kind }} />
          <Footnote text={t('imports.limits')} />
        </>
      )}
      {step === 'review' && (
        <>
          <ListRow
            icon="document-text-outline"
            title={file?.name ?? ''}
            hint={t('imports.chooseAnother')}
            onPress={isPending ? undefined : chooseFile}
          />
          {problems.length > 0 ? (
            <Notice
              tone="error"
              title={t('imports.problems', { count: problems.length })}
              text={t('imports.problemsHint')}
            />
          ) : (
            <Notice tone="action" title={t(hasChanges ? 'imports.ready' : 'imports.noChanges')} />
          )}
        </>
      )}
      {step === 'done' && (
        <Notice tone="action" title={t(`imports.${kind}.done`)}>
          {nextAction}
        </Notice>
      )}
      {children}
      <GrowingList items={problems} renderItem={(problem, index) => <ProblemNotice key={index} problem={problem} />} />
    </WizardFrame>
  );
}

import { useState, type ReactNode } from 'react';

import { endSession } from '@/api/sessionLifecycle';
import { ConfirmDialog } from '@/components/forms/ConfirmDialog';
import { SheetRow } from '@/components/forms/SheetRow';
import { ErrorNotice } from '@/components/forms/WriteControls';
import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useApiMutation } from '@/hooks/useApiMutation';
import { i18n } from '@/i18n';
import { useLocale } from '@/i18n/useLocale';
import { useIsOnline } from '@/stores/connectivity';
import { LANGUAGES } from '@contract/vocabulary';

import { PasswordSheet } from './PasswordSheet';

/** Language, password and signing out, for every role. */
export function AccountSection({ children }: { children?: ReactNode }): ReactNode {
  const { t, language } = useLocale();
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const languageChange = useApiMutation('changeLanguage', ({ profile }) => i18n.changeLanguage(profile.language));
  return (
    <>
      <SectionTitle title={t('profile.language')} />
      <ChoiceList
        label={t('profile.language')}
        values={LANGUAGES}
        selected={language}
        getLabel={(value) => LANGUAGE_NAMES[value]}
        isDisabled={!isOnline}
        onSelect={(value) => languageChange.submit({ language: value })}
      />
      <ErrorNotice error={languageChange.error} />
      <SectionTitle title={t('profile.account')} />
      {children}
      <SheetRow
        icon="key-outline"
        title={t('profile.changePassword')}
        renderSheet={(onClose) => <PasswordSheet onClose={onClose} />}
      />
      <Button
        variant="quiet"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={isOnline ? endSession : () => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('profile.signOut')}
          text={t('profile.signOutOffline')}
          confirmLabel={t('profile.signOut')}
          onConfirm={endSession}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

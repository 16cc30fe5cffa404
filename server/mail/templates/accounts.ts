import type { MailTemplate } from '../template';

type CodeParameters = { code: string; minuteCount: number };

export const verificationMail: MailTemplate<CodeParameters> = {
  en: ({ code, minuteCount }) => ({
    subject: 'Your Forschett code',
    code,
    paragraphs: [
      'Enter this code in the app to finish signing up:',
      `It works for ${minuteCount} minutes. If you did not sign up, ignore this mail and give the code to nobody.`,
    ],
  }),
  fr: ({ code, minuteCount }) => ({
    subject: 'Votre code Forschett',
    code,
    paragraphs: [
      'Saisissez ce code dans l’application pour terminer votre inscription :',
      `Il est valable ${minuteCount} minutes. Si cette demande ne vient pas de vous, ignorez ce message et ne donnez le code à personne.`,
    ],
  }),
  de: ({ code, minuteCount }) => ({
    subject: 'Ihr Forschett-Code',
    code,
    paragraphs: [
      'Geben Sie diesen Code in der App ein, um die Registrierung abzuschließen:',
      `Er gilt ${minuteCount} Minuten. Wenn Sie sich nicht registriert haben, ignorieren Sie diese Mail und geben Sie den Code nicht weiter.`,
    ],
  }),
};

export const accountExistsMail: MailTemplate<object> = {
  en: () => ({
    subject: 'You already have a Forschett account',
    paragraphs: [
      'Someone tried to sign up with this address. Nothing has changed. If it was you, sign in or choose “Forgot password”.',
    ],
  }),
  fr: () => ({
    subject: 'Vous avez déjà un compte Forschett',
    paragraphs: [
      'Quelqu’un a tenté de s’inscrire avec cette adresse. Rien n’a changé. Si c’était vous, connectez-vous ou choisissez « Mot de passe oublié ».',
    ],
  }),
  de: () => ({
    subject: 'Sie haben bereits ein Forschett-Konto',
    paragraphs: [
      'Jemand wollte sich mit dieser Adresse registrieren. Es wurde nichts geändert. Falls Sie es waren, melden Sie sich an oder wählen Sie „Passwort vergessen“.',
    ],
  }),
};

export const passwordResetMail: MailTemplate<CodeParameters> = {
  en: ({ code, minuteCount }) => ({
    subject: 'Reset your Forschett password',
    code,
    paragraphs: [
      'Enter this code in the app to choose a new password:',
      `It works for ${minuteCount} minutes. If you did not ask for it, ignore this mail and give the code to nobody.`,
    ],
  }),
  fr: ({ code, minuteCount }) => ({
    subject: 'Réinitialiser votre mot de passe Forschett',
    code,
    paragraphs: [
      'Saisissez ce code dans l’application pour choisir un nouveau mot de passe :',
      `Il est valable ${minuteCount} minutes. Si vous ne l’avez pas demandé, ignorez ce message et ne donnez le code à personne.`,
    ],
  }),
  de: ({ code, minuteCount }) => ({
    subject: 'Forschett-Passwort zurücksetzen',
    code,
    paragraphs: [
      'Geben Sie diesen Code in der App ein, um ein neues Passwort zu wählen:',
      `Er gilt ${minuteCount} Minuten. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese Mail und geben Sie den Code nicht weiter.`,
    ],
  }),
};

export const passwordChangedMail: MailTemplate<object> = {
  en: () => ({
    subject: 'Your Forschett password was changed',
    paragraphs: [
      'Your other devices have been signed out. If this was not you, choose “Forgot password” in the app now.',
    ],
  }),
  fr: () => ({
    subject: 'Votre mot de passe Forschett a été modifié',
    paragraphs: [
      'Vos autres appareils ont été déconnectés. Si ce n’était pas vous, choisissez tout de suite « Mot de passe oublié » dans l’application.',
    ],
  }),
  de: () => ({
    subject: 'Ihr Forschett-Passwort wurde geändert',
    paragraphs: [
      'Ihre anderen Geräte wurden abgemeldet. Falls Sie das nicht waren, wählen Sie in der App sofort „Passwort vergessen“.',
    ],
  }),
};

export const invitationMail: MailTemplate<{ code: string; url: string; isManager: boolean; dayCount: number }> = {
  en: ({ code, url, isManager, dayCount }) => ({
    subject: 'Your invitation to Forschett',
    code,
    url,
    paragraphs: [
      `You are invited to join the canteen as ${isManager ? 'a manager' : 'counter staff'}. Your invitation code:`,
      `Within ${dayCount} days, open the link below, enter the code and choose a password.`,
    ],
  }),
  fr: ({ code, url, isManager, dayCount }) => ({
    subject: 'Votre invitation à Forschett',
    code,
    url,
    paragraphs: [
      `La cantine vous invite à rejoindre son équipe ${isManager ? 'comme responsable' : 'au comptoir'}. Votre code d’invitation :`,
      `Sous ${dayCount} jours, ouvrez le lien ci-dessous, saisissez le code et choisissez un mot de passe.`,
    ],
  }),
  de: ({ code, url, isManager, dayCount }) => ({
    subject: 'Ihre Einladung zu Forschett',
    code,
    url,
    paragraphs: [
      `Die Kantine lädt Sie in ihr Team ein (${isManager ? 'Leitung' : 'Ausgabe'}). Ihr Einladungscode:`,
      `Öffnen Sie innerhalb von ${dayCount} Tagen den Link unten, geben Sie den Code ein und wählen Sie ein Passwort.`,
    ],
  }),
};

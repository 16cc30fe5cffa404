import type { Formatter } from '@contract/formatting';
import type { AlertKind, Language } from '@contract/vocabulary';

export type MailContent = {
  subject: string;
  paragraphs: string[];
  /** Shown large after the first paragraph. Mail with a code is sent first. */
  code?: string;
  /** The closing link. Defaults to the app. */
  url?: string;
};

export type MailTemplate<Parameters> = Record<Language, (parameters: Parameters, format: Formatter) => MailContent> & {
  /** The switch that turns this mail off. Without one it is always sent. */
  alertKind?: AlertKind;
};

/** A mail about a diner. `name` is the diner's first name. */
export type FamilyMailTemplate<Parameters = object> = MailTemplate<Parameters & { name: string }>;

import type { Language } from '@giftshop/contract/sites/schemas';

export interface Identity {
  subject: string;
  email: string;
}

export interface StandInSignIn {
  kind: 'standIn';
  identify(subject?: string): Identity;
}

export interface EmailCodeSignIn {
  kind: 'emailCode';
  /** Throws `recipientRefused` if the mail server takes no mail for the address. No error names the address. */
  sendCode(mail: { to: string; code: string; language: Language }): Promise<void>;
}

export type SignInService = StandInSignIn | EmailCodeSignIn;

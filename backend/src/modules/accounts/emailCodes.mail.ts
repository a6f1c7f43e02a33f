import { EMAIL_CODE_LIFETIME_MINUTES } from '@afterglow/contract/accounts';
import type { Language } from '@afterglow/contract/core';

/** A code is valid only for the purpose that it was requested for. */
export type EmailCodePurpose = 'signIn' | 'emailChange' | 'consoleSignIn' | 'accountDeletion';

const INSTRUCTIONS: Record<Language, Record<EmailCodePurpose, string>> = {
  en: {
    signIn: 'Enter this code to sign in to Afterglow:',
    emailChange: 'Enter this code to use this address for your Afterglow account:',
    consoleSignIn: 'Enter this code to sign in to the Afterglow moderation console:',
    accountDeletion: 'Enter this code to delete your Afterglow account:',
  },
  fr: {
    signIn: 'Saisissez ce code pour vous connecter à Afterglow :',
    emailChange: 'Saisissez ce code pour associer cette adresse à votre compte Afterglow :',
    consoleSignIn: 'Saisissez ce code pour vous connecter à la console de modération Afterglow :',
    accountDeletion: 'Saisissez ce code pour supprimer votre compte Afterglow :',
  },
};

const SUBJECT_SUFFIXES: Record<Language, string> = {
  en: 'is your Afterglow code',
  fr: 'est votre code Afterglow',
};

const FOOTERS: Record<Language, string> = {
  en: `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it. If you didn’t ask for it, you can ignore this message.`,
  fr: `Il est valable une seule fois, pendant ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Ne le partagez jamais. Si vous ne l’avez pas demandé, ignorez ce message.`,
};

export function composeCodeMail(
  code: string,
  purpose: EmailCodePurpose,
  language: Language,
): { subject: string; text: string } {
  return {
    subject: `${code} ${SUBJECT_SUFFIXES[language]}`,
    text: `${INSTRUCTIONS[language][purpose]}\n\n${code}\n\n${FOOTERS[language]}\n`,
  };
}

import {
  DELETION_GRACE_PERIOD_DAYS,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@afterglow/contract/accounts';
import type { Language } from '@afterglow/contract/core';

const ENGLISH_MESSAGES = {
  title: 'Delete your account',
  consequences: `Your profile, posts and messages disappear at once, and all your devices are signed out. After ${DELETION_GRACE_PERIOD_DAYS} days your data is erased for good, along with any unspent coins.`,
  retentionLink: 'What we keep, and for how long',
  emailLabel: 'E-mail address',
  sendCode: 'Send code',
  codeSentTo: 'Enter the code we sent to',
  codeLifetime: `It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  codeLabel: 'Six-digit code',
  confirm: 'Delete my account',
  startOver: 'Ask for a new code',
  deleted: {
    title: 'Your account is deleted',
    description: `It will be erased for good ${DELETION_GRACE_PERIOD_DAYS} days after its deletion. Changed your mind? Sign in to the app before then to restore it.`,
  },
  noAccount: {
    title: 'Nothing to delete',
    description:
      'No account uses this address. If you signed up with another one, or hid your address with Apple, try that one or delete your account in the app’s Settings.',
  },
  errors: {
    invalid_request: 'Enter an e-mail address such as name@example.com.',
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    too_many_codes: 'Too many codes were sent to this address. Try again in an hour.',
    rate_limited: 'Too many attempts. Try again in a few minutes.',
    mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
    internal_error: 'Something went wrong. Please try again.',
  },
};

const FRENCH_MESSAGES: typeof ENGLISH_MESSAGES = {
  title: 'Supprimer votre compte',
  consequences: `Votre profil, vos publications et vos messages disparaissent aussitôt, et tous vos appareils sont déconnectés. Au bout de ${DELETION_GRACE_PERIOD_DAYS} jours, tout est définitivement effacé, y compris vos pièces restantes.`,
  retentionLink: 'Ce que nous conservons, et combien de temps',
  emailLabel: 'Adresse e-mail',
  sendCode: 'Envoyer le code',
  codeSentTo: 'Saisissez le code envoyé à',
  codeLifetime: `Il est valable ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  codeLabel: 'Code à six chiffres',
  confirm: 'Supprimer mon compte',
  startOver: 'Demander un nouveau code',
  deleted: {
    title: 'Votre compte est supprimé',
    description: `Il sera définitivement effacé ${DELETION_GRACE_PERIOD_DAYS} jours après sa suppression. D’ici là, connectez-vous à l’application si vous souhaitez le restaurer.`,
  },
  noAccount: {
    title: 'Rien à supprimer',
    description:
      'Aucun compte n’utilise cette adresse. Si votre compte en utilise une autre, ou une adresse masquée par Apple, essayez celle-ci ou supprimez-le dans les réglages de l’application.',
  },
  errors: {
    invalid_request: 'Saisissez une adresse e-mail, comme nom@example.com.',
    invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    too_many_codes: 'Trop de codes ont été envoyés à cette adresse. Réessayez dans une heure.',
    rate_limited: 'Trop de tentatives. Réessayez dans quelques minutes.',
    mail_unavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
    internal_error: 'Un problème est survenu. Veuillez réessayer.',
  },
};

export const DELETION_MESSAGES: Record<Language, typeof ENGLISH_MESSAGES> = {
  en: ENGLISH_MESSAGES,
  fr: FRENCH_MESSAGES,
};

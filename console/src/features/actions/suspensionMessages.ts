import type { Language } from '@afterglow/contract/core';
import type { ReportReason } from '@afterglow/contract/moderation';

const INTRODUCTIONS: Record<Language, string> = {
  en: 'Your account was suspended for',
  fr: 'Votre compte a été suspendu pour',
};

const VIOLATIONS: Record<ReportReason, Record<Language, string>> = {
  spam: { en: 'sending spam', fr: 'envoi de spam' },
  harassment: { en: 'bullying or harassment', fr: 'intimidation ou harcèlement' },
  hate: { en: 'hate speech', fr: 'propos haineux' },
  violence: { en: 'violence or threats', fr: 'violence ou menaces' },
  sexualContent: { en: 'sharing sexual content', fr: 'diffusion de contenu sexuel' },
  childSafety: { en: 'endangering children', fr: 'mise en danger d’enfants' },
  selfHarm: {
    en: 'encouraging suicide or self-harm',
    fr: 'incitation au suicide ou à l’automutilation',
  },
  scam: { en: 'scams or selling illegal goods', fr: 'arnaque ou vente de produits illicites' },
  impersonation: { en: 'pretending to be someone else', fr: 'usurpation d’identité' },
  privacy: {
    en: 'sharing other people’s private information',
    fr: 'divulgation d’informations privées',
  },
  other: { en: 'breaking our safety standards', fr: 'non-respect de nos règles de sécurité' },
};

/** The suggested explanation, in the member's language. */
export function buildSuspensionMessage(reason: ReportReason, language: Language): string {
  return `${INTRODUCTIONS[language]} ${VIOLATIONS[reason][language]}.`;
}

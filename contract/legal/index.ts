import type { Language } from '../core';
import { buildEnglishPrivacyNotice, buildFrenchPrivacyNotice } from './privacy';
import { buildEnglishSafetyStandards, buildFrenchSafetyStandards } from './safety';
import { buildEnglishTerms, buildFrenchTerms } from './terms';
import type { LegalDocument, LegalDocumentName, LegalText, Operator } from './types';

export * from './dataCategories';
export * from './types';

type LegalTextBuilder = (operator: Operator) => LegalText;

const UPDATED_ON = '2027-01-08';

const BUILDERS: Record<LegalDocumentName, Record<Language, LegalTextBuilder>> = {
  terms: { en: buildEnglishTerms, fr: buildFrenchTerms },
  privacy: { en: buildEnglishPrivacyNotice, fr: buildFrenchPrivacyNotice },
  safety: { en: buildEnglishSafetyStandards, fr: buildFrenchSafetyStandards },
};

export function getLegalDocument(
  name: LegalDocumentName,
  language: Language,
  operator: Operator,
): LegalDocument {
  return { ...BUILDERS[name][language](operator), updatedOn: UPDATED_ON };
}

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'safety'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

export interface Operator {
  name: string;
  contactEmail: string;
}

/** All values are plain text. `items` is a bulleted list that follows the paragraphs. */
export interface LegalSection {
  heading: string;
  paragraphs: string[];
  items?: string[];
}

export interface LegalText {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export interface LegalDocument extends LegalText {
  /** An ISO 8601 date. */
  updatedOn: string;
}

import type { LegalDocumentName } from '@afterglow/contract/legal';

export type AccountsParams = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string; googleIdentityToken?: string };
  OnboardingIdentity: undefined;
  OnboardingInterests: undefined;
  OnboardingPreferences: undefined;
  AccountSuspended: undefined;
  AccountDeleted: undefined;
  Legal: { document: LegalDocumentName };
};

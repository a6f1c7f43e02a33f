import { z } from 'zod';
import { translateValidationIssue } from './validation';

z.config({ customError: translateValidationIssue });

export { getErrorCode, translateError, translateErrorCode } from './errors';
export { getLanguage, i18n } from './instance';
export { changeLanguage, restoreLanguage } from './language';

import { z } from 'zod';
import { i18n } from './instance';

const codedErrorSchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export function translateErrorCode(code: string, values: Record<string, unknown> = {}): string {
  return i18n.t([code, 'unknown_error'], { ns: 'errors', replace: values });
}

export function getErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code;
}

/** Returns user-facing text for any thrown value. `error.message` is never shown. */
export function translateError(error: unknown): string {
  const codedError = codedErrorSchema.safeParse(error).data;
  return translateErrorCode(codedError?.code ?? 'unknown_error', codedError?.details);
}

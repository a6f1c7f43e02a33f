import { z } from 'zod';
import { defineRoute, idSchema, timestampSchema, type ErrorDefinitions } from '../core';

export const EXPORT_RETENTION_DAYS = 7;
export const EXPORT_INTERVAL_HOURS = 24;
export const NOTIFICATION_RETENTION_DAYS = 90;
export const SESSION_IDLE_TIMEOUT_DAYS = 90;

/** GET with a bearer token streams the caller's ready export as a zip file. */
export const EXPORT_ARCHIVE_PATH = '/me/export/archive';

const dataExportSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  /** 0 until the export is ready. */
  sizeBytes: z.int(),
  /** Media files that were absent from the store. The archive's index names them. */
  missingFileCount: z.int(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type DataExport = z.output<typeof dataExportSchema>;

export function getExportFileName({ createdAt }: DataExport): string {
  return `afterglow-${createdAt.slice(0, 'YYYY-MM-DD'.length)}.zip`;
}

export const privacyRoutes = {
  getExport: defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Get the current data export',
    access: 'account',
    response: z.object({ dataExport: dataExportSchema.nullable() }),
  }),
  requestExport: defineRoute({
    method: 'post',
    path: '/me/export',
    summary: 'Start a data export, or return the one in progress',
    access: 'account',
    response: dataExportSchema,
  }),
};

export const privacyErrors = {
  export_too_recent: {
    status: 409,
    message: `An export was already made in the last ${EXPORT_INTERVAL_HOURS} hours.`,
  },
} as const satisfies ErrorDefinitions;

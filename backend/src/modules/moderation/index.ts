import type { Request } from 'express';
import type { ServerContext, ServerModule } from '../../context';
import type { Identity } from '../../http';
import { AppError } from '../../errors';

export async function authenticateStaff(
  _context: ServerContext,
  _request: Request,
): Promise<Identity> {
  throw new AppError('unauthorized');
}

export function createModerationModule(_context: ServerContext): ServerModule {
  return {};
}

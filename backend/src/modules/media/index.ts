import type { Request } from 'express';
import type { ServerContext, ServerModule } from '../../context';
import type { Identity } from '../../http';

export function createMediaModule(
  _context: ServerContext,
  _authenticateMember: (request: Request) => Promise<Identity>,
): ServerModule {
  return {};
}

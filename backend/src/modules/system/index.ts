import { systemRoutes, type ServerConfig } from '@afterglow/contract/system';
import type { ServerContext, ServerModule } from '../../context';
import { sql } from '../../db';
import { handleRoute } from '../../http';
import { createPageAssetRouter } from '../../pages';
import { buildOpenApiDocument } from './openApi';

function getServerConfig({ settings, adapters, clock }: ServerContext): ServerConfig {
  return {
    publicUrl: settings.PUBLIC_URL,
    operator: { name: settings.OPERATOR_NAME, contactEmail: settings.OPERATOR_EMAIL },
    services: {
      appleSignIn: adapters.identity.apple !== null,
      googleSignIn: adapters.identity.google !== null,
      coinPurchases: adapters.storeReceipts !== null,
      companion: adapters.languageModel !== null,
      push: adapters.pushSender !== null,
    },
    serverTime: clock.now().toISOString(),
  };
}

export function createSystemModule(context: ServerContext): ServerModule {
  let openApiDocument: { openapi: string } | undefined;
  return {
    routers: [createPageAssetRouter()],
    routes: [
      handleRoute(systemRoutes.getHealth, async () => {
        await context.db.execute(sql`SELECT 1`);
        return { status: 'ok' as const };
      }),
      handleRoute(systemRoutes.getConfig, async () => getServerConfig(context)),
      handleRoute(systemRoutes.getOpenApiDocument, async () => {
        openApiDocument ??= buildOpenApiDocument(context.settings.PUBLIC_URL);
        return openApiDocument;
      }),
    ],
  };
}

import { runProcess } from './processLifecycle';
import { startProductionServer } from './production';

await runProcess(async () => {
  const server = await startProductionServer({ ...process.env, RUN_JOBS: 'true' });
  server.context.logger.info('Job worker started');
  return () => server.stop();
});

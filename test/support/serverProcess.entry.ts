import { startDevServer } from '../../dev/server/devServer';

const server = await startDevServer(JSON.parse(process.argv[2]));
process.send({ url: server.url });

process.on('message', ({ collectGarbage }) => {
  if (collectGarbage) globalThis.gc();
  process.send({ cpuUsage: process.cpuUsage(), memoryUsage: process.memoryUsage() });
});
process.on('disconnect', () => server.stop().finally(() => process.exit()));

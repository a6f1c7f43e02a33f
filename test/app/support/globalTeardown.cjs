const { once } = require('node:events');

module.exports = async function stopServer() {
  const { serverProcess } = globalThis;
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
};

const { execFile, fork } = require('node:child_process');
const { promisify } = require('node:util');

// test/support is ES modules, which React Native's Jest preset cannot load.
function startServer() {
  const serverProcess = fork(require.resolve('./server.entry.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  return new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', code => reject(new Error(`The server exited with code ${code}.`)));
  });
}

async function compileStylesheet() {
  const { stdout } = await promisify(execFile)('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
  });
  return stdout;
}

module.exports = async function setUpAppTests() {
  const [fixtures, stylesheet] = await Promise.all([startServer(), compileStylesheet()]);
  process.env.APP_TEST_FIXTURES = JSON.stringify(fixtures);
  process.env.APP_TEST_STYLESHEET = stylesheet;
};

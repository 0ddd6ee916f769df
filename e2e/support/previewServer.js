const {spawn} = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '../..');

function waitForUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    let output = '';
    serverProcess.stdout.on('data', chunk => {
      output += chunk;
      const match = /preview: (\S+)\n/.exec(output);
      if (match) {
        resolve(match[1]);
      }
    });
    serverProcess.on('exit', exitCode =>
      reject(
        new Error(`dev/serve.js exited with code ${exitCode}:\n${output}`),
      ),
    );
  });
}

/** Starts dev/serve.js on a free port and resolves once it has built the bundle. */
async function startPreviewServer({isDevBuild = true} = {}) {
  const serverProcess = spawn(
    process.execPath,
    ['dev/serve.js', '--port', '0'],
    {
      cwd: PROJECT_ROOT,
      // Jest sets NODE_ENV to "test", which changes the output of Babel plugins.
      env: {...process.env, NODE_ENV: undefined},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const stopServer = () => serverProcess.kill();
  process.once('exit', stopServer);

  const url = await waitForUrl(serverProcess);
  const bundleUrl = `${url}dev/index.bundle?platform=web&dev=${isDevBuild}`;
  const response = await fetch(bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`${bundleUrl} returned ${response.status}: ${body}`);
  }
  return {url, bundleUrl, stopServer};
}

module.exports = {startPreviewServer};

const path = require('node:path');
const {parseArgs} = require('node:util');
const Metro = require('metro');

const HOST = '127.0.0.1';

async function main() {
  const {values} = parseArgs({
    options: {port: {type: 'string', default: '8090'}},
  });
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: values.port,
  });
  const {httpServer} = await Metro.runServer(config, {host: HOST});
  console.log(
    `Chapterline preview: http://${HOST}:${httpServer.address().port}/`,
  );
  console.log('The first page load takes about a minute.');
}

main();

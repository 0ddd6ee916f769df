const {startPreviewServer} = require('./previewServer');

module.exports = async function setUpPreview() {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
};

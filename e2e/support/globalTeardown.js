module.exports = function tearDownPreview() {
  globalThis.previewServer.stopServer();
};

const {chromium} = require('playwright-core');
const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Creates a phone-sized page with empty storage. */
function createPhonePage(browser, options) {
  return browser.newPage({
    viewport: {width: 360, height: 640},
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
}

module.exports = {createPhonePage, launchBrowser};

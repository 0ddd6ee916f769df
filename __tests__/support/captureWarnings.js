/** Replaces console.warn with a mock in each test of the enclosing block. */
export function captureWarnings() {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    console.warn.mockRestore();
  });
}

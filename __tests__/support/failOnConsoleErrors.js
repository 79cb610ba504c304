/** The listener middleware logs an exception from the monitor and does not rethrow it, so a test must look for it. */
export function failOnConsoleErrors() {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => {
    const {calls} = consoleError.mock;
    consoleError.mockRestore();
    expect(calls).toEqual([]);
  });
}

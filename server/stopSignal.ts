/** The listeners stay, because npm forwards a signal that the process may also receive directly. */
export function waitForStopSignal(): Promise<string> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

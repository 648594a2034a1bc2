/** Resolves at the first signal. The listeners stay, because npm forwards a terminal's signal a second time. */
export function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
}

// Lets a process finish its work when it is told to stop.
const GRACE_MS = 25_000;

/** Repeated signals are ignored: on Ctrl-C, both the terminal and npm send one. */
export function stopOnSignal(stop: () => Promise<unknown>): void {
  let stopping: Promise<never> | undefined;
  const onSignal = () => {
    setTimeout(() => process.exit(1), GRACE_MS);
    stopping ??= stop().then(() => process.exit());
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, onSignal);
}

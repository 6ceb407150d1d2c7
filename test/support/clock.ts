// A clock that follows the real one until a test moves it, and then stands still.
export function createTestClock() {
  let held: number | undefined;
  const now = () => held ?? Date.now();
  return {
    now,
    set: (time: number | string) => void (held = new Date(time).getTime()),
    advance: (ms: number) => void (held = now() + ms),
    reset: () => void (held = undefined),
  };
}

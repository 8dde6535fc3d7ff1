export function fakeLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    go(presence) {
      for (const listener of [...listeners]) listener(presence);
    },
  };
}

/** What arrives before anyone subscribes is what launched the app. */
export function fakeLinks() {
  const listeners = new Set();
  let launch = null;

  function arrive(arrival) {
    if (listeners.size === 0) launch = arrival;
    for (const listener of listeners) listener(arrival);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (launch) listener(launch);
      launch = null;
      return () => void listeners.delete(listener);
    },
    open: url => arrive({ kind: 'link', url }),
    share: (text, subject = '') => arrive({ kind: 'share', subject, text }),
  };
}

const RELOAD_GRACE_MS = 1000;

/** Resolves once no other tab runs the app, since only one can hold the database. */
export function waitForOtherTabs(onWaiting: () => void): Promise<void> {
  const notice = setTimeout(onWaiting, RELOAD_GRACE_MS);
  return new Promise(resolve => {
    void navigator.locks.request('privacy-notes', () => {
      clearTimeout(notice);
      resolve();
      return new Promise<never>(() => {});
    });
  });
}

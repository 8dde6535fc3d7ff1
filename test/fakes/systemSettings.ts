export function fakeSystemSettings() {
  const opened = [];
  return {
    opened,
    async open(page = 'application') {
      opened.push(page);
    },
  };
}

export function createFakeSystemSettings() {
  const opened = [];
  return {
    opened,
    async open(page = 'application') {
      opened.push(page);
    },
  };
}

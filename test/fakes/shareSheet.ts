export function createFakeShareSheet() {
  const offered = [];
  return {
    offered,
    async offer(message) {
      offered.push(message);
    },
  };
}

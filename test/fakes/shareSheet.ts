export function fakeShareSheet() {
  const offered = [];
  return {
    offered,
    async offer(message) {
      offered.push(message);
    },
  };
}

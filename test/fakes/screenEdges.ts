export function fakeScreenEdges() {
  return {
    claimed: false,
    claim() {
      this.claimed = true;
    },
    release() {
      this.claimed = false;
    },
  };
}

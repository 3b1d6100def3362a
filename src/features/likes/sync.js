export function startSync() {
  return () => {};
}

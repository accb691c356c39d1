/** Calls `listener` with the `detail` of each window CustomEvent of `type`. Returns unsubscribe. */
export function subscribeToEvent(type, listener) {
  const handleEvent = (event) => listener(event.detail);
  window.addEventListener(type, handleEvent);
  return () => window.removeEventListener(type, handleEvent);
}

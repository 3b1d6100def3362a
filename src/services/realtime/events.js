const handlersByType = new Map();

/**
 * Calls `handler` with each server event of `eventType`. Two more types come
 * from the client: `connected`, after which stores refetch what they missed,
 * and `disconnected`.
 * @returns {() => void} unsubscribe
 */
export function subscribe(eventType, handler) {
  const handlers = handlersByType.get(eventType) ?? new Set();
  handlersByType.set(eventType, handlers.add(handler));
  return () => {
    handlers.delete(handler);
  };
}

/** Delivers `event` to the subscribers of `event.type`. */
export function dispatchEvent(event) {
  const handlers = handlersByType.get(event.type) ?? [];
  [...handlers].forEach(handler => handler(event));
}

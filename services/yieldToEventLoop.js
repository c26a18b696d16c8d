/** Lets the UI respond. It uses a timer, because React Native runs promises and setImmediate before it handles touches. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

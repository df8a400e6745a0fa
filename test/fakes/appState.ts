export function createFakeAppState() {
  const listeners = new Set<() => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground: (value: boolean) => {
      isForeground = value;
      listeners.forEach((listener) => listener());
    },
  };
}

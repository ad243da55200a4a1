// React Native provides this global, but its type declarations omit it.
declare function queueMicrotask(callback: () => void): void

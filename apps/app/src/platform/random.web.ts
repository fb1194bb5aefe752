// Browsers have `crypto.getRandomValues`, on plain HTTP too.
export {};

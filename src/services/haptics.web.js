// A browser can only buzz, which is too coarse for a key press.
export const haptics = { press() {}, outcome() {} };

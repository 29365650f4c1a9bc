// The library throws on import without its native module. This stands for an iPhone with no watch.
export const getIsPaired = jest.fn(async () => false);
export const getIsWatchAppInstalled = jest.fn(async () => false);
export const sendMessage = jest.fn();
export const updateApplicationContext = jest.fn();
export const watchEvents = { on: jest.fn(() => () => {}) };

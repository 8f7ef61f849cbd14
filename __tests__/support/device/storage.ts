/** AsyncStorage's contents and faults. They outlive a restart of the app within one test. */
export const storage = {
  items: new Map<string, string>(),
  failReads: false,
  failWrites: false,
};
const mockStorage = storage;

jest.mock('@react-native-async-storage/async-storage', () => {
  const write = async change => {
    await Promise.resolve();
    if (mockStorage.failWrites) throw new Error('database or disk is full');
    change();
  };
  return {
    __esModule: true,
    default: {
      getItem: async key => {
        if (mockStorage.failReads) throw new Error('Row too big to fit into CursorWindow');
        return mockStorage.items.get(key) ?? null;
      },
      setItem: (key, value) => write(() => mockStorage.items.set(key, value)),
      removeItem: key => write(() => mockStorage.items.delete(key)),
    },
  };
});

beforeEach(() => {
  Object.assign(storage, { items: new Map(), failReads: false, failWrites: false });
});

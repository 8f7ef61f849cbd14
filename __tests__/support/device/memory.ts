const mockStores = new Set<{ setState; getInitialState }>();

// The real zustand, with a list of its stores.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const create = initialise => {
    const store = zustand.create(initialise);
    mockStores.add(store);
    return store;
  };
  return { ...zustand, create: initialise => (initialise ? create(initialise) : create) };
});

/** What the end of the app's process does to its stores. */
export function clearMemory() {
  mockStores.forEach(store => store.setState(store.getInitialState(), true));
}

beforeEach(clearMemory);

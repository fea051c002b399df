/** The native half of expo-secure-store, in memory. The library's own checks of keys and values still run. */
export const keychain = {
  values: new Map(),
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: async (key) => void keychain.values.delete(key),
};

beforeEach(() => {
  const { values } = keychain;
  values.clear();
  keychain.getValueWithKeyAsync.mockReset().mockImplementation(async (key) => values.get(key) ?? null);
  keychain.setValueWithKeyAsync
    .mockReset()
    .mockImplementation(async (value, key) => void values.set(key, value));
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: async (algorithm, data) =>
      new Uint8Array(createHash(algorithm.replace('-', '')).update(data).digest()).buffer,
    randomUUID,
  };
});

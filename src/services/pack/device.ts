import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { PackDevice } from '../../core/pack/device';
import { get } from './http';
import { locks, storage } from './storage';

export const packDevice: PackDevice = {
  storage,
  locks,
  // Wrapped, so that a start evaluates axios only once it makes a request.
  get: request => get(request),
  sha256: bytes => digest(CryptoDigestAlgorithm.SHA256, bytes),
};

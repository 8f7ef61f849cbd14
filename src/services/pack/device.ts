import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { PackDevice } from '../../core/pack/device';
import { get } from './http';
import { locks, storage } from './storage';

export const packDevice: PackDevice = {
  storage,
  locks,
  get,
  sha256: bytes => digest(CryptoDigestAlgorithm.SHA256, bytes),
};

import { create } from 'zustand';
import type { Manifest } from '../core/model/manifest';
import { attempt, isFaultOfPack, type InstallFailure } from '../core/pack/failure';
import { fetchManifest } from '../core/pack/fetchManifest';
import { packFolder } from '../core/pack/folders';
import { installPack } from '../core/pack/install';
import { webUrl } from '../core/pack/paths';
import { openNewestPack, readTour, sweep } from '../core/pack/storedPacks';
import { fail, succeed, type Result } from '../core/result';
import type { Tour } from '../core/tour';
import { readConnection } from '../services/network';
import { manifestAddress } from '../services/pack/address';
import { packDevice } from '../services/pack/device';
import { packFileText, packFileUri, type FileUri } from '../services/pack/packFiles';
import { rememberRefused, wasRefused } from '../services/pack/refusedUpdate';
import { storageIsUsable } from '../services/pack/storage';

type FirstInstall =
  | { phase: 'idle' | 'connecting' }
  | { phase: 'downloading'; percent: number; sizeBytes: number }
  | { phase: 'failed'; failure: InstallFailure };

/** Changes once, when the tour opens; that tour then stays until the app ends. */
export const usePackStore = create<{ tour: Tour | undefined }>(() => ({ tour: undefined }));

/** Apart, so that progress does not wake everything that waits for the tour. */
export const useInstallStore = create<{ install: FirstInstall }>(() => ({
  install: { phase: 'idle' },
}));

/** Opens the pack on the device, if there is one, without the network. */
export async function openStoredPack(): Promise<void> {
  if (usePackStore.getState().tour) return;
  const tour = await openNewestPack(packDevice).catch(() => undefined);
  if (tour) usePackStore.setState({ tour });
}

async function publishedManifest(): Promise<Result<Manifest, InstallFailure>> {
  if (!storageIsUsable()) return fail({ cause: 'insecurePage', detail: 'Not a secure context' });
  const address = manifestAddress();
  if (!address) return fail({ cause: 'noAddress', detail: 'EXPO_PUBLIC_PACK_URL is not a URL' });
  return fetchManifest(packDevice, address);
}

async function downloadAndOpen(): Promise<Result<void, InstallFailure>> {
  // Another tab may have installed it since the launch.
  await openStoredPack();
  if (usePackStore.getState().tour) return succeed(undefined);
  const manifest = await publishedManifest();
  if (!manifest.ok) return manifest;
  const { sizeBytes } = manifest.value;
  let shownPercent: number | undefined;
  const onProgress = (receivedBytes: number): void => {
    const percent = Math.floor((100 * receivedBytes) / sizeBytes);
    if (percent === shownPercent) return;
    shownPercent = percent;
    useInstallStore.setState({ install: { phase: 'downloading', percent, sizeBytes } });
  };
  onProgress(0);
  const installed = await installPack(packDevice, manifest.value, { onProgress });
  if (!installed.ok) return installed;
  await openStoredPack();
  return usePackStore.getState().tour
    ? succeed(undefined)
    : fail({ cause: 'storage', detail: 'The stored pack cannot be read' });
}

/** First run and Retry. It always tries, since a device can be wrong about being offline. */
export async function installFirstPack(): Promise<void> {
  const { install } = useInstallStore.getState();
  if (install.phase === 'connecting' || install.phase === 'downloading') return;
  useInstallStore.setState({ install: { phase: 'connecting' } });
  const result = await downloadAndOpen();
  if (result.ok) return;
  const offline = result.error.cause === 'unreachable' && (await readConnection()).offline;
  const failure: InstallFailure = offline ? { ...result.error, cause: 'offline' } : result.error;
  useInstallStore.setState({ install: { phase: 'failed', failure } });
}

/** Sweeps leftovers, then looks for a newer published pack that is neither here nor refused. */
export async function findUpdate(): Promise<Manifest | undefined> {
  const { tour } = usePackStore.getState();
  await attempt(() => packDevice.locks.inTurn(() => sweep(packDevice, tour)));
  const manifest = await publishedManifest();
  if (!tour || !manifest.ok || manifest.value.version <= tour.pack.version) return undefined;
  const waiting = await readTour(packDevice.storage, packFolder(manifest.value));
  return waiting || (await wasRefused(manifest.value)) ? undefined : manifest.value;
}

/** The update opens at the next launch. One that `signal` stops can be resumed. */
export async function installUpdate(
  manifest: Manifest,
  signal?: AbortSignal,
): Promise<Result<void, InstallFailure>> {
  let receivedBytes = 0;
  const result = await installPack(packDevice, manifest, {
    open: usePackStore.getState().tour,
    signal,
    onProgress: bytes => (receivedBytes = bytes),
  });
  // A zip that is refused before its first byte may still be on its way to the host.
  if (!result.ok && isFaultOfPack(result.error) && receivedBytes > 0)
    await rememberRefused(manifest);
  return result;
}

/** A file's URI, null if the open pack lacks it, or a promise while a browser is still looking. */
export function lookUpPackUri(path: string): FileUri {
  const { tour } = usePackStore.getState();
  return tour ? packFileUri(tour, path) : null;
}

export async function packUri(path: string): Promise<string | null> {
  return lookUpPackUri(path);
}

/** Rejects if the open pack lacks the file. */
export async function readPackText(path: string): Promise<string> {
  const { tour } = usePackStore.getState();
  const text = tour && (await packFileText(tour, path));
  if (text === undefined) throw new Error(`The pack has no ${path}`);
  return text;
}

/** Where a film streams from; undefined unless that is an http or https address. */
export function filmUrl(mediaUrl: string): string | undefined {
  return webUrl(mediaUrl, manifestAddress());
}

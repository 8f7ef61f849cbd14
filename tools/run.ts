import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

/** npm runs scripts in the project's root, and says in INIT_CWD where it was called. */
export const fromCaller = (typed: string): string => resolve(process.env.INIT_CWD ?? '.', typed);

/** Runs a shell command in the open, and ends this process if it fails. */
export function run(command: string, env: Record<string, string> = {}): void {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    // Expo's commands would otherwise call its own servers.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function publishSample(): void {
  run('tsx tools/pack/cli.ts tours/leipzig --out public/pack', { INIT_CWD: process.cwd() });
}

/** Exports the iOS and Android release bundles, and returns their folder. */
export function exportPhoneBundles({ bytecode }: { bytecode: boolean }): string {
  const folder = '.cache/phones';
  const flags = `--platform ios --platform android ${bytecode ? '' : '--no-bytecode'}`;
  run(`expo export ${flags} --output-dir ${folder} >&2`, {
    EXPO_PUBLIC_PACK_URL: 'https://tours.example.org/manifest.json',
  });
  return folder;
}

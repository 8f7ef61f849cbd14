import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Speech } from './request';

// Voices are a third of a tour's work and all JavaScript, so they get a thread of their own.
let idleWorker: Worker | undefined;

function startWorker(): Worker {
  const modules = [require.resolve('tsx/cjs'), require.resolve('./voiceWorker')];
  const script = modules.map(file => `require(${JSON.stringify(file)});`).join('');
  return new Worker(script, { eval: true, execArgv: [] });
}

/** A mono MP3. */
export async function makeVoice(speech: Speech): Promise<Uint8Array> {
  const worker = idleWorker ?? startWorker();
  idleWorker = undefined;
  worker.ref();
  worker.postMessage(speech);
  const [mp3] = (await once(worker, 'message')) as [Uint8Array];
  worker.unref();
  idleWorker = worker;
  return mp3;
}

import { createElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { files } from '../fakeDisk/disk';
import { line, NativeEmitter, onAndroid } from '../localHttp';
import { audio } from './audio';

/** expo-video's players. A file plays if it is there, and a stream as `streams` says. */
export const video = {
  players: [] as FakePlayer[],
  streams: 'play' as 'play' | 'fail' | 'failAtOnce' | 'hang',
  playing: () => video.players.find(player => player.playing),
};

class FakePlayer extends NativeEmitter {
  status = 'loading';
  wanted = false;
  playing = false;

  constructor(public uri: string) {
    super();
    video.players.push(this);
    const isFile = uri.startsWith('file:');
    const arrives = isFile ? files.read(uri) : line.connected && video.streams === 'play';
    if (video.streams === 'failAtOnce') this.status = 'error';
    else if (isFile || video.streams !== 'hang') {
      void Promise.resolve().then(() => this.setStatus(arrives ? 'readyToPlay' : 'error'));
    }
  }
  setStatus(status: string) {
    this.status = status;
    this.emit('statusChange', { status });
    this.update();
  }
  update() {
    const isPlaying = this.wanted && this.status === 'readyToPlay';
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    if (!isPlaying && !onAndroid())
      audio.mode = { ...audio.mode, interruptionMode: 'mixWithOthers' };
    this.emit('playingChange', { isPlaying });
  }
  play() {
    this.wanted = true;
    this.update();
  }
  pause() {
    this.wanted = false;
    this.update();
  }
  reachEnd() {
    this.pause();
    if (onAndroid()) this.setStatus('idle');
  }
}

const mockModule = {
  VideoView: () => createElement(View, { testID: 'video' }),
  useVideoPlayer(uri: string) {
    const player = useMemo(() => new FakePlayer(uri), [uri]);
    useEffect(() => () => player.pause(), [player]);
    return player;
  },
};
jest.mock('expo-video', () => mockModule);

beforeEach(() => {
  Object.assign(video, { players: [], streams: 'play' });
});

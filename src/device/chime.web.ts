import { Asset } from 'expo-asset';
import { useEffect, useSyncExternalStore } from 'react';
import chime from '../assets/chime.wav';
import type * as native from './chime';

let context: AudioContext | undefined;
let loading: Promise<AudioBuffer | undefined> | undefined;

/** A browser keeps it suspended until someone has tapped the page. */
const audio = (): AudioContext => (context ??= new AudioContext());
const isOn = (): boolean => audio().state === 'running';

/** A download that failed is tried again at the next chime. */
const load = () =>
  (loading ??= fetch(Asset.fromModule(chime).uri)
    .then(async (response) => audio().decodeAudioData(await response.arrayBuffer()))
    .catch(() => (loading = undefined)));

async function play(): Promise<void> {
  const buffer = await load();
  // Started while sound is off, every missed chime would play together once it is on.
  if (!buffer || !isOn()) return;
  const source = new AudioBufferSourceNode(audio(), { buffer });
  source.connect(audio().destination);
  source.start();
}

export const useChime: typeof native.useChime = () => {
  useEffect(() => {
    // Safari otherwise obeys the silent switch, and says nothing of it.
    if ('audioSession' in navigator) Object.assign(navigator.audioSession as object, { type: 'playback' });
    void load();
    const turnOn = () => void audio().resume();
    document.addEventListener('click', turnOn, true);
    return () => document.removeEventListener('click', turnOn, true);
  }, []);
  return () => void play();
};

function watchSound(onChange: () => void): () => void {
  audio().addEventListener('statechange', onChange);
  return () => audio().removeEventListener('statechange', onChange);
}

export const useSoundSwitch: typeof native.useSoundSwitch = () =>
  useSyncExternalStore(watchSound, isOn) ? null : () => void audio().resume().then(play);

import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';
import chime from '../assets/chime.wav';
import { reportCrash } from './crashReports';

/** Keeps the chime loaded, and returns what plays it: over the bar's music, and on a phone set to silent. */
export function useChime(): () => void {
  const player = useAudioPlayer(chime);
  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(reportCrash);
  }, []);
  return () => {
    void player.seekTo(0);
    player.play();
  };
}

/** What turns sound on, for as long as it is off. Only a browser keeps it off. */
export const useSoundSwitch = (): (() => void) | null => null;

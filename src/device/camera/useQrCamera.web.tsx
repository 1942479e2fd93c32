import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import type { CameraTrouble, CodesListener, UseQrCamera } from './types';

const PAUSE_BETWEEN_FRAMES_MS = 150;
const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const TROUBLES: Record<string, CameraTrouble> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
  NotSupportedError: 'missing',
};

async function scanUntilAborted(video: HTMLVideoElement, onCodes: CodesListener, signal: AbortSignal) {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
  try {
    const { loadDecoder } = await import('./browserDecoder');
    const decoder = await loadDecoder();
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      if (!stream.active) throw new Error('The camera was unplugged or taken away');
      const found = await decoder.detect(video);
      if (found.length > 0 && !signal.aborted) onCodes(found.map(({ rawValue }) => rawValue));
      await new Promise((resume) => setTimeout(resume, PAUSE_BETWEEN_FRAMES_MS));
    }
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}

export const useQrCamera: UseQrCamera = ({ active, onCodes }) => {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [trouble, setTrouble] = useState<CameraTrouble | null>(null);
  const report = useEffectEvent(onCodes);

  useEffect(() => {
    if (!active || !video || trouble) return;
    const scanning = new AbortController();
    scanUntilAborted(video, (codes) => report(codes), scanning.signal).catch((error: Error) => {
      // Browsers offer no camera at all to a page that is not served securely.
      if (!scanning.signal.aborted)
        setTrouble(isSecureContext ? (TROUBLES[error.name] ?? 'failed') : 'missing');
    });
    return () => scanning.abort();
  }, [active, video, trouble]);

  return {
    preview: <video ref={setVideo} muted playsInline aria-hidden style={FILL} />,
    trouble,
    torch: null,
    retry: () => setTrouble(null),
    openSettings: null,
  };
};

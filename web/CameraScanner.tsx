import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';
import type { ScannerProps } from '@/services/appServices';

const BETWEEN_LOOKS_MS = 80;
const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Resolves with the first code seen. The camera is released when `signal` aborts. */
async function scan(
  video: HTMLVideoElement,
  signal: AbortSignal,
): Promise<string> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  const release = () => stream.getTracks().forEach(track => track.stop());
  if (signal.aborted) release();
  signal.addEventListener('abort', release);

  video.srcObject = stream;
  const [{ decodeBarcode }] = await Promise.all([
    import('./barcodeDecoder'),
    video.play(),
  ]);
  for (;;) {
    const code = await decodeBarcode(video);
    if (code) return code;
    await delay(BETWEEN_LOOKS_MS, { signal });
  }
}

export function CameraScanner(props: ScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const onCode = useEffectEvent(props.onCode);
  const onProblem = useEffectEvent(props.onProblem);

  useEffect(() => {
    if (!video.current) return;
    const scanning = new AbortController();
    const { signal } = scanning;
    scan(video.current, signal).then(
      code => signal.aborted || onCode(code),
      (error: Error) =>
        signal.aborted ||
        onProblem(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => scanning.abort();
  }, []);

  return (
    <video
      ref={video}
      aria-label="Camera view"
      muted
      playsInline
      style={FILL}
    />
  );
}

import type { PushTarget } from '../../domain/notices/push';

let onTap: ((target: PushTarget) => void) | undefined;
/** A tap that launched the app comes before any screen can open. */
let earlyTap: PushTarget | undefined;

export function reportTap(target: PushTarget | undefined): void {
  if (target && onTap) onTap(target);
  else earlyTap ??= target;
}

export function watchNotificationTaps(listener: (target: PushTarget) => void): () => void {
  onTap = listener;
  if (earlyTap) listener(earlyTap);
  earlyTap = undefined;
  return () => (onTap = undefined);
}

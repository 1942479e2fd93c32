import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { alertMessage } from '../../../domain/notices/alerts';
import { SECOND } from '../../../domain/time';
import { useChime } from '../../device/chime';
import { hapticAttention } from '../../device/haptics';
import { useScreenAwake } from '../../device/keepAwake';
import { offerToNotify, showNotification } from '../../device/notifications';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { soundingChanged } from '../../store/notices/alerts';
import { selectBoardLink } from '../../store/orders/board';
import { useAlerts } from './useAlerts';

const REPEAT_AFTER = 12 * SECOND;

/** Chimes for each alert as it comes, and again until all are dealt with. Losing the connection chimes once. */
export function Alarm() {
  const { t, locale } = useTranslation();
  const dispatch = useAppDispatch();
  const messages = useAlerts().map((alert) => alertMessage(alert, locale));
  const down = useAppSelector(selectBoardLink) === 'down';
  const chime = useChime();
  const ring = useEffectEvent(() => {
    chime();
    hapticAttention();
  });
  useScreenAwake();

  useEffect(() => {
    offerToNotify();
    dispatch(soundingChanged(true));
    return () => void dispatch(soundingChanged(false));
  }, [dispatch]);

  const told = useRef<string[]>([]);
  useEffect(() => {
    const latest = messages.filter(({ key }) => !told.current.includes(key)).at(-1);
    told.current = messages.map(({ key }) => key);
    if (!latest) return;
    ring();
    if (AppState.currentState !== 'background') AccessibilityInfo.announceForAccessibility(latest.title);
    // Where a browser refuses this, the chime has said the same.
    else showNotification(latest, t('notices.settings.board')).catch(() => undefined);
  });

  // With no connection a call cannot be answered, and would chime for ever.
  const waiting = messages.length > 0 && !down;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => ring(), REPEAT_AFTER);
    return () => clearInterval(timer);
  }, [waiting]);

  useEffect(() => {
    if (down) ring();
  }, [down]);

  return null;
}

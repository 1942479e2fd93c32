import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { selectUserId } from '../../store/account/session';
import { abandonSignUp } from '../../store/account/signUp';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { StepPosition } from '../common';

/**
 * Moves through sign-up, and asks before typing is lost. The system's back gesture goes back one question, or calls
 * `uncover` while another page covers the questions.
 */
export function useSteps(typed: boolean, uncover?: () => void) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector(selectUserId) !== null;
  const [position, setPosition] = useState<StepPosition>({ index: 0, heading: 'forward' });
  const [leaving, setLeaving] = useState(false);

  // Until the session has ended, the screen beneath would only ask the same questions.
  useEffect(() => {
    if (leaving && !signedIn) navigation.goBack();
  }, [leaving, signedIn, navigation]);

  function leave(): void {
    setLeaving(true);
    if (signedIn) void dispatch(abandonSignUp());
  }

  const mayLeave = () =>
    confirm({
      title: t('account.signUp.stop.title'),
      message: t('common.discard.message'),
      confirmLabel: t('account.signUp.stop.confirm'),
      cancelLabel: t('account.signUp.stop.keep'),
      destructive: true,
    });

  const backTo = (index: number) => setPosition({ index, heading: 'back' });

  async function back(): Promise<void> {
    if (position.index > 0) backTo(position.index - 1);
    else if (!(typed || signedIn) || (await mayLeave())) leave();
  }

  usePreventRemove(!leaving && (typed || position.index > 0), uncover ?? (() => void back()));

  const forward = () => setPosition({ index: position.index + 1, heading: 'forward' });
  return { position, leaving, forward, back, backTo, leave };
}

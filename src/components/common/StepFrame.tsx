import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { animation, MovingView, useReducedMotion } from '../../device/motion';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { ProgressBar } from './Progress';
import { Screen } from './Screen';
import { Stack } from './Stack';
import { TopBar } from './TopBar';

const slideFrom = (translateX: number) =>
  animation({
    animationName: { from: { opacity: 0, transform: [{ translateX }] } },
    animationDuration: 250,
    animationTimingFunction: 'ease-out',
  });

const SLIDES = { forward: slideFrom(space.xxl), back: slideFrom(-space.xxl) };

export interface StepPosition {
  index: number;
  heading: keyof typeof SLIDES;
}

interface Props {
  position: StepPosition;
  total: number;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** One question under a thin progress bar, with its button pinned below. */
export function StepFrame({ position: { index, heading }, total, onBack, footer, children }: Props) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const step = index + 1;
  const header = (
    <>
      <TopBar onBack={onBack} />
      <Stack style={styles.progress}>
        <ProgressBar label={t('common.step', { step, total })} done={step} total={total} />
      </Stack>
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" header={header} footer={footer}>
      <MovingView key={index} style={[styles.step, !still && SLIDES[heading]]}>
        {children}
      </MovingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.xxl, paddingBottom: space.sm },
  step: { flexGrow: 1, gap: space.xxl },
});

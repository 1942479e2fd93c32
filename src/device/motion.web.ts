import { StyleSheet, View } from 'react-native';
import type * as native from './motion';

// A browser runs CSS animations by itself, and is spared Reanimated's 120 KiB.

const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion: typeof native.useReducedMotion = () => lessMotion.matches;

export const MovingView = View;

const asCss = ({ transform, ...rest }: native.Frame) => ({
  ...rest,
  transform: transform
    ?.flatMap((step) => Object.entries<number | string>(step))
    .map(([name, value]) => `${name}(${value}${name.startsWith('translate') ? 'px' : ''})`)
    .join(' '),
});

export const animation: typeof native.animation = ({ animationName, animationDelay = 0, ...rest }) => {
  const frames = Object.entries(animationName).map(([at, frame]) => [at, asCss(frame)] as const);
  const style: object = {
    ...rest,
    animationKeyframes: [Object.fromEntries(frames)],
    animationDuration: `${rest.animationDuration}ms`,
    animationDelay: `${animationDelay}ms`,
  };
  return StyleSheet.create({ style }).style;
};

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type * as native from './stackSetup';

const FRAME = { display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict' } as const;
// `visibility` is inherited, so each change of it restyles the whole screen. Safari before 18 has nothing better.
const HIDDEN = {
  [CSS.supports('content-visibility: hidden') ? 'contentVisibility' : 'visibility']: 'hidden',
};

export function HiddenWhenCovered(props: { children: ReactNode }) {
  return <div {...props} style={{ ...FRAME, ...(!useIsFocused() && HIDDEN) }} />;
}

/** public/index.html fetches no fonts for a screen that has lain beneath another from the start. */
function StackedScreen({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return <HiddenWhenCovered data-seen={seen}>{children}</HiddenWhenCovered>;
}

/**
 * In a browser the stack hides a covered screen with `display: none`. Its list then measures every row as flat,
 * renders all of them and loses its place. Beneath a transparent screen it keeps its layout, so we hide it ourselves.
 */
export const stackSetup: typeof native.stackSetup = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <StackedScreen>{children}</StackedScreen>,
};

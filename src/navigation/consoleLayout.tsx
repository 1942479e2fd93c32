import type { ComponentProps } from 'react';
import { ScreenStripContext } from '../components/common';
import { partIn } from './awaited';
import { STAFF } from './chunks';
import { PATHS } from './linking';
import type { Stack } from './stack';

const Alarm = partIn(STAFF, 'Alarm');
const AlertStrips = partIn(STAFF, 'AlertStrips');
const strips = <AlertStrips />;

/** While any console screen is on top, it shows and sounds whatever needs the staff. */
export const consoleLayout: ComponentProps<typeof Stack.Navigator>['layout'] = ({ state, children }) => {
  const paths: Partial<Record<string, string>> = PATHS;
  const inConsole = paths[state.routes[state.index]?.name ?? '']?.startsWith(PATHS.Console);
  return (
    <ScreenStripContext value={inConsole && strips}>
      {children}
      {inConsole && <Alarm />}
    </ScreenStripContext>
  );
};

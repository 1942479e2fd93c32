import type { ComponentProps } from 'react';
import type { Stack } from './stack';

type Setup = Pick<ComponentProps<typeof Stack.Navigator>, 'screenOptions' | 'screenLayout'>;

export const stackSetup: Setup = { screenOptions: { headerShown: false } };

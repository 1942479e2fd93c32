import type { ComponentType } from 'react';
import type { Role } from '../../domain/account/records';
import type { Routes, ScreenProps, TabProps, TabRoutes } from '../types/routes';

type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

export type Audience = 'signedOut' | 'noProfile' | Role | 'everyone';

/** One area's screens, by the least that someone must be to open them. */
export type Area = { [Who in Audience]?: Screens } & {
  tabs?: { [Name in keyof TabRoutes]?: ComponentType<TabProps<Name>> };
};

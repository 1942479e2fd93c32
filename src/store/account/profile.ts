import type { User } from '../../../domain/account/records';
import type { Locale } from '../../../domain/language';
import type { RootState } from '../reducer';
import { preferencesChanged } from '../sync/device';
import { editQueued } from '../sync/outbox';
import { onlyRecordOf } from '../sync/records';
import type { AppThunk } from '../types';

const selectEditedProfile = onlyRecordOf('profile');

/** Until the profile has arrived, an unsent edit of it is a fragment with no `id`. */
export function selectProfile(state: RootState): User | undefined {
  const profile = selectEditedProfile(state);
  return profile?.id ? profile : undefined;
}

/** Its deletion began and was cut short, whatever role the token still carries. */
export const selectHalfDeleted = (state: RootState): boolean =>
  Boolean(selectProfile(state)?.deletedAt) && !state.session.deleting;

export const selectLocale = (state: RootState): Locale =>
  selectProfile(state)?.locale ?? state.device.preferences.locale;

export const editProfile =
  (fields: Partial<Pick<User, 'locale' | 'notifyOrders' | 'notifyContent'>>): AppThunk =>
  (dispatch, getState) => {
    const { identity } = getState().session;
    if (identity?.role) dispatch(editQueued({ feed: 'profile', id: identity.userId, fields }));
  };

export const chooseLanguage =
  (locale: Locale): AppThunk =>
  (dispatch) => {
    dispatch(editProfile({ locale }));
    dispatch(preferencesChanged({ locale }));
  };

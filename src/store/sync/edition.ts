import { FORMAT } from '../../../domain/format';
import type { RootState } from '../reducer';
import { editionIn } from './feeds';

const selectEdition = (state: RootState) => editionIn(state.feeds.edition);

/** Null until the database is known to be in this build's format. Until then the phone neither reads nor writes it. */
export function selectEditionId(state: RootState): string | null {
  const edition = selectEdition(state);
  return edition?.format === FORMAT && !edition.upgrading ? edition.id : null;
}

export const selectUpdateNeeded = (state: RootState): boolean =>
  state.device.refusedAsOld || (selectEdition(state)?.format ?? FORMAT) > FORMAT;

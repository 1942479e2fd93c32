import { FORMAT } from '../../../domain/format';
import { rebuildPack } from '../catalogue/packs';
import type { MigrationStep, StepsTo } from '../database/migrate';
import { accountSteps } from './2/account';
import { addMergedInto } from './2/catalogue';
import { packReviews } from './2/community';
import { addEvents } from './2/events';
import { packJournals } from './2/journal';
import { addNameKeys } from './2/nameKeys';
import { addService } from './2/service';
import { addPayments } from './2/payments';
import { addWares } from './2/wares';

/** By the format that each leads to. A released migration is never changed. */
const MIGRATIONS: Record<number, MigrationStep[]> = {
  2: [
    ...addWares,
    ...addPayments,
    ...addService,
    ...accountSteps,
    addNameKeys,
    addMergedInto,
    ...packJournals,
    ...packReviews,
    addEvents,
  ],
};

/** Ends every upgrade, so that no migration need mind the packs or the search keys. */
const REBUILD_PACKS: MigrationStep = { collection: 'catalogue', recordsPerCommit: 1, migrate: rebuildPack };

export const migrationTo: StepsTo = (format) => [
  ...(MIGRATIONS[format] ?? []),
  ...(format === FORMAT ? [REBUILD_PACKS] : []),
];

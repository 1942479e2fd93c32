import { useState } from 'react';
import { BLANK_ENTRY } from '../../domain/journal/schemas';
import { AwaitedRecord } from '../components/common';
import { EntryForm } from '../components/journal/EntryForm';
import { useTranslation } from '../i18n';
import { selectSettings, useBusinessDay } from '../store/bar';
import { selectSake } from '../store/catalogue';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectOwnEntries } from '../store/journal/notebook';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';

export default function OwnEntryScreen({ route }: ScreenProps<'OwnEntry'>) {
  const { entryId, sakeId = '', name = '' } = route.params ?? {};
  const { t } = useTranslation();
  const loading = useFeedLoading('notebook', 'catalogue');
  const current = useAppSelector(selectOwnEntries)[entryId ?? ''];
  // Held, so that a deleted entry's form slides away as it was.
  const [stored, setStored] = useState(current);
  if (current && current !== stored) setStored(current);
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const settings = useAppSelector(selectSettings);
  const today = useBusinessDay();
  const place = useActiveVisit() ? settings.name : '';
  if (loading.status !== 'ready' || (entryId && !stored))
    return <AwaitedRecord closes title={t('journal.entry.title')} loading={loading} />;

  const what = sake ? { sakeId, name: sake.nameJa || sake.nameEn, place } : { name };
  return (
    <EntryForm
      key={entryId ?? sakeId}
      entryId={entryId}
      entry={stored ?? { ...BLANK_ENTRY, ...what, date: today }}
      today={today}
    />
  );
}

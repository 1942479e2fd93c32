import { useState } from 'react';
import { FLIGHTS } from '../../../domain/menu/wares';
import { AwaitedRecord } from '../../components/common';
import { FlightEditor } from '../../components/menu/editor/FlightEditor';
import { ItemEditor } from '../../components/menu/editor/ItemEditor';
import { newId } from '../../device/ids';
import { useTranslation } from '../../i18n';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectWare } from '../../store/menu/wares';
import type { ScreenProps } from '../../types/routes';

/** Edits the ware that `wareId` names, or starts a new one in a section of the menu. */
export default function WareEditorScreen({ route }: ScreenProps<'WareEditor'>) {
  const { t } = useTranslation();
  const { wareId, sectionId = FLIGHTS } = route.params ?? {};
  const loading = useFeedLoading('menu', 'catalogue');
  const [freshId] = useState(newId);
  const id = wareId ?? freshId;
  const live = useAppSelector((state) => selectWare(state, id));
  // Remembered, so that a deletion does not pull the form from under whoever is in it.
  const [stored, setStored] = useState(live);
  if (live && live !== stored) setStored(live);

  if (stored?.kind === 'flight') return <FlightEditor key={id} id={id} stored={stored} />;
  if (stored?.kind === 'item')
    return <ItemEditor key={id} id={id} categoryId={stored.categoryId} stored={stored} />;
  if (wareId || loading.status !== 'ready')
    return <AwaitedRecord closes title={t('menu.editor.tab')} loading={loading} />;
  if (sectionId === FLIGHTS) return <FlightEditor key={id} id={id} />;
  return <ItemEditor key={id} id={id} categoryId={sectionId} />;
}

import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { localised } from '../../../../domain/language';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectCategories, selectSectionIds, selectWareIdsOnMenu } from '../../../store/menu/wares';
import { joinFacts } from '../../../utils/format';
import { CountLine, List, TextTabs } from '../../common';
import { WareRow } from './WareRow';

const SAKE = '';

interface Props {
  onAdd: (wareId: string) => void;
  /** The list of sakes, which is all that a bar with nothing else shows. */
  children: ReactNode;
}

export function MenuSections({ onAdd, children }: Props) {
  const { t, locale } = useTranslation();
  const categories = useAppSelector(selectCategories);
  const sectionIds = useAppSelector(selectSectionIds, shallowEqual);
  const [chosen, setChosen] = useState(SAKE);
  const open = sectionIds.includes(chosen) ? chosen : SAKE;
  const tabs = sectionIds.map((value) => {
    const category = categories.find(({ id }) => id === value);
    return { value, label: category ? localised(category, 'name', locale) : t('menu.wares.flights') };
  });
  return (
    <>
      {tabs.length > 0 && (
        <TextTabs
          tabs={[{ value: SAKE, label: t('menu.wares.sake') }, ...tabs]}
          value={open}
          onChange={setChosen}
        />
      )}
      {open === SAKE ? children : <WareList key={open} sectionId={open} onAdd={onAdd} />}
    </>
  );
}

function WareList({ sectionId, onAdd }: Pick<Props, 'onAdd'> & { sectionId: string }) {
  const { t } = useTranslation();
  const wareIds = useAppSelector((state) => selectWareIdsOnMenu(state, sectionId), shallowEqual);
  return (
    <>
      <CountLine
        text={joinFacts(t('menu.wares.count', { count: wareIds.length }), t('common.taxIncluded'))}
      />
      <List
        data={wareIds}
        keyExtractor={(wareId) => wareId}
        renderItem={({ item }) => <WareRow wareId={item} onAdd={onAdd} />}
      />
    </>
  );
}

import { useState } from 'react';
import type { Sake } from '../../../domain/catalogue/records';
import { SakeList } from '../../components/catalogue/editor/SakeList';
import { TextLink } from '../../components/catalogue/editor/TextLink';
import { TickedSake } from '../../components/catalogue/editor/TickedSake';
import { useSakeList } from '../../components/catalogue/editor/useSakeList';
import { useSharing } from '../../components/common/useSharing';
import { Button, Loadable, Screen, Text, TopBar } from '../../components/common';
import { useConfig } from '../../context/config';
import { sharePdf } from '../../device/pdf';
import { useTranslation } from '../../i18n';
import { selectSakesByName } from '../../store/catalogue';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { LABELS_PER_PAGE, labelsHtml, MAX_LABELS } from '../../utils/labelsHtml';

interface FooterProps {
  chosen: ReadonlySet<string>;
  /** Called when more were chosen than one PDF holds, so that the rest can follow. */
  onPartPrinted: (sakes: Sake[]) => void;
}

function PrintFooter({ chosen, onPartPrinted }: FooterProps) {
  const { t } = useTranslation();
  const { siteUrl } = useConfig();
  const all = useAppSelector(selectSakesByName);
  const count = Math.min(chosen.size, MAX_LABELS);
  const overflows = chosen.size > count;
  const { share, sharing } = useSharing(async () => {
    const sakes = all.filter(({ id }) => chosen.has(id)).slice(0, count);
    await sharePdf({
      html: await labelsHtml(sakes, siteUrl, t('catalogue.labels.title')),
      fileName: 'mokkiri-labels',
    });
    if (overflows) onPartPrinted(sakes);
  });
  return (
    <>
      <Text variant="caption" color={overflows ? 'warning' : 'dim'} align="center">
        {overflows ? t('catalogue.labels.tooMany', { limit: MAX_LABELS }) : t('catalogue.labels.paper')}
      </Text>
      <Button
        label={count > 0 ? t('catalogue.labels.make', { count }) : t('catalogue.labels.chooseSome')}
        detail={
          count > 0 ? t('catalogue.labels.pages', { count: Math.ceil(count / LABELS_PER_PAGE) }) : undefined
        }
        disabled={count === 0}
        busy={sharing}
        onPress={share}
      />
    </>
  );
}

export default function LabelsScreen() {
  const { t } = useTranslation();
  const loading = useFeedLoading('catalogue', 'menu');
  const list = useSakeList(['all', 'onMenu']);
  const { sakes, catalogueIsEmpty } = list;
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const allChosen = sakes.every(({ id }) => chosen.has(id));

  function mark(some: readonly Sake[], wanted: boolean) {
    const next = new Set(chosen);
    some.forEach(({ id }) => (wanted ? next.add(id) : next.delete(id)));
    setChosen(next);
  }

  function renderSake({ item: sake }: { item: Sake }) {
    const checked = chosen.has(sake.id);
    return <TickedSake sake={sake} checked={checked} onPress={() => mark([sake], !checked)} />;
  }

  return (
    <Screen
      scroll={catalogueIsEmpty}
      header={<TopBar title={t('catalogue.labels.title')} />}
      footer={
        !catalogueIsEmpty && <PrintFooter chosen={chosen} onPartPrinted={(printed) => mark(printed, false)} />
      }
    >
      <Loadable {...loading}>
        <SakeList list={list} renderSake={renderSake}>
          {sakes.length > 0 && (
            <TextLink
              label={t(allChosen ? 'catalogue.labels.selectNone' : 'catalogue.labels.selectAll')}
              onPress={() => mark(sakes, !allChosen)}
            />
          )}
        </SakeList>
      </Loadable>
    </Screen>
  );
}

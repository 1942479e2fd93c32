import { ArchiveButton } from '../../components/catalogue/editor/ArchiveButton';
import { BreweryField } from '../../components/catalogue/editor/BreweryField';
import { PhotoField } from '../../components/catalogue/editor/PhotoField';
import {
  BrewingSection,
  EnjoyingSection,
  NameSection,
  TasteSection,
} from '../../components/catalogue/editor/SakeSections';
import { ServingsSection } from '../../components/catalogue/editor/ServingsSection';
import { useSakeForm } from '../../components/catalogue/editor/useSakeForm';
import {
  AwaitedRecord,
  Button,
  Callout,
  IconButton,
  OutOfSight,
  RefusalNote,
  Screen,
  TopBar,
} from '../../components/common';
import { useTranslation } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

type Props = ScreenProps<'SakeEditor'>;

function SakeEditor({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { sakeId, sake, offer, control, ...form } = useSakeForm(route.params?.sakeId);
  const qrButton = sake && (
    <IconButton
      icon="qr-code-outline"
      label={t('catalogue.qr.title')}
      onPress={() => navigation.navigate('BottleQr', { sakeId })}
    />
  );

  return (
    <Screen
      scroll
      padding="xl"
      gap="section"
      header={
        <TopBar closes title={t(sake ? 'catalogue.editor.edit' : 'catalogue.editor.new')} right={qrButton} />
      }
      footer={
        <>
          {form.invalid ? (
            <Callout tone="danger" text={t('catalogue.editor.invalid')} />
          ) : (
            <RefusalNote refusal={form.refusal} />
          )}
          <Button label={t('common.save')} busy={form.busy} onPress={form.save} />
        </>
      }
    >
      {sake?.archived && <ArchiveButton sake={sake} />}
      <PhotoField control={control} sakeId={sakeId} storedPhotoId={sake?.photoId ?? null} />
      <NameSection control={control}>
        <BreweryField control={control} />
      </NameSection>
      <ServingsSection control={control} offer={offer} archived={sake?.archived ?? false} />
      <OutOfSight>
        <BrewingSection control={control} />
        <TasteSection control={control} />
        <EnjoyingSection control={control} />
        {sake && !sake.archived && <ArchiveButton sake={sake} onArchived={form.leaveIfUntouched} />}
      </OutOfSight>
    </Screen>
  );
}

export default function SakeEditorScreen(props: Props) {
  const { t } = useTranslation();
  const sakeId = props.route.params?.sakeId;
  const loading = useFeedLoading('catalogue', 'menu', 'cellar');
  const missing = useAppSelector((state) => sakeId !== undefined && !selectSake(state, sakeId));
  if (loading.status !== 'ready' || missing)
    return <AwaitedRecord title={t('catalogue.editor.edit')} loading={loading} />;
  return <SakeEditor key={sakeId} {...props} />;
}

import { NO_OFFER_EDIT } from '../../../../domain/catalogue/edits';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import { useDialogs } from '../../../context/dialogs';
import { useTranslation } from '../../../i18n';
import { selectBreweryOf } from '../../../store/catalogue';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { Button, Callout, RefusalNote, Stack } from '../../common';
import { sakeFacts } from '../SakeFacts';

/** Archives the sake, or restores an archived one. Either takes effect at once and leaves the form as it is. */
export function ArchiveButton({ sake, onArchived }: { sake: Sake; onArchived?: () => void }) {
  const { t, locale } = useTranslation();
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  const { confirm, toast } = useDialogs();
  const { run, busy, refusal } = useOperation('saveSake');
  const setArchived = async (archived: boolean) =>
    (await run({ sakeId: sake.id, fields: { archived }, offer: NO_OFFER_EDIT, photo: null })).ok;

  async function archive() {
    const sure = await confirm({
      title: t('catalogue.archive.question', { name: namesOf(sake, locale).primary }),
      message: `${sakeFacts(sake, brewery, locale)}\n\n${t('catalogue.archive.consequence')}`,
      confirmLabel: t('catalogue.archive.confirm'),
      destructive: true,
    });
    if (!sure || !(await setArchived(true))) return;
    toast(t('catalogue.archive.archived'));
    onArchived?.();
  }

  async function restore() {
    if (await setArchived(false)) toast(t('catalogue.archive.restored'));
  }

  return (
    <Stack gap="sm">
      {sake.archived && <Callout tone="warning" text={t('catalogue.archive.notice')} />}
      <RefusalNote refusal={refusal} />
      {sake.archived ? (
        <Button kind="secondary" label={t('catalogue.archive.restore')} busy={busy} onPress={restore} />
      ) : (
        <Button
          kind="plainDanger"
          icon="archive-outline"
          label={t('catalogue.archive.action')}
          busy={busy}
          onPress={archive}
        />
      )}
    </Stack>
  );
}

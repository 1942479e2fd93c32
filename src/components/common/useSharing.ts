import { useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';

/** Makes a file and hands it to the share sheet, saying so if either fails. */
export function useSharing(makeAndShare: () => Promise<unknown>) {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const [sharing, setSharing] = useState(false);

  async function share() {
    setSharing(true);
    await makeAndShare().catch(
      () => void inform({ title: t('common.notShared.title'), message: t('common.notShared.hint') }),
    );
    setSharing(false);
  }
  return { share, sharing };
}

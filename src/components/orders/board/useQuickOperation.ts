import type { InputOf, OperationName } from '../../../../domain/operations';
import { useDialogs } from '../../../context/dialogs';
import { hapticTap } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { refusalText } from '../../../i18n/messages';
import { useOperation } from '../../../store/hooks';

/** An operation that takes one tap. Its control has no room for a message, so a refusal is an alert. */
export function useQuickOperation<Name extends OperationName>(name: Name) {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const { run, busy } = useOperation(name);
  return {
    busy,
    run: async (input: InputOf<Name>): Promise<boolean> => {
      hapticTap();
      const outcome = await run(input);
      if (!outcome.ok) void inform({ title: t('common.notDone'), message: refusalText(t, outcome.refusal) });
      return outcome.ok;
    },
  };
}

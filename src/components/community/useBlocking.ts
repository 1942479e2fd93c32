import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectList, setListed } from '../../store/journal/lists';

export function useBlocking(authorId: string, name: string) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const dispatch = useAppDispatch();
  const blocked = useAppSelector((state) => selectList(state, 'blockedAuthors').includes(authorId));
  function toggleBlock() {
    dispatch(setListed('blockedAuthors', authorId, !blocked));
    toast(t(blocked ? 'community.block.unblocked' : 'community.block.blocked', { name }));
  }
  return { blocked, toggleBlock };
}

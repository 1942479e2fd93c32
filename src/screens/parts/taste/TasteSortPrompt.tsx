import { Stack } from '../../../components/common';
import { useAppSelector } from '../../../store/hooks';
import { selectTaste } from '../../../store/taste';
import { FinderLink } from './FinderLink';

/** Offers the finder to a guest who sorts by a taste that is not known yet. */
export function TasteSortPrompt() {
  if (useAppSelector(selectTaste)) return null;
  return (
    <Stack padding="lg">
      <FinderLink />
    </Stack>
  );
}

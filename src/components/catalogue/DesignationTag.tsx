import { DESIGNATION_TERMS, type Designation, type Style } from '../../../domain/catalogue/vocabulary';
import { localised } from '../../../domain/language';
import { useLocale } from '../../i18n';
import type { Color } from '../../theme';
import { Tag } from '../common';

export const STYLE_COLORS: Record<Style, Color> = {
  junmai: 'warning',
  ginjo: 'info',
  daiginjo: 'gold',
  honjozo: 'coral',
  other: 'slate',
};

export function DesignationTag({ designation }: { designation: Designation | null }) {
  const locale = useLocale();
  if (!designation) return null;
  const term = DESIGNATION_TERMS[designation];
  return <Tag label={localised(term, 'name', locale)} color={STYLE_COLORS[term.style]} />;
}

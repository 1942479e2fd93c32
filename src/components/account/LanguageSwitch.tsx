import { useLocale } from '../../i18n';
import { chooseLanguage } from '../../store/account/profile';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common';
import { LANGUAGE_NAMES } from './languages';

export function LanguageSwitch() {
  const dispatch = useAppDispatch();
  const other = useLocale() === 'ja' ? 'en' : 'ja';
  return (
    <Button
      kind="plain"
      size="small"
      icon="globe-outline"
      label={LANGUAGE_NAMES[other]}
      onPress={() => dispatch(chooseLanguage(other))}
    />
  );
}

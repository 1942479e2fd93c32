import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALES } from '../../../domain/language';
import { useLocale } from '../../i18n';
import { chooseLanguage } from '../../store/account/profile';
import { useAppDispatch } from '../../store/hooks';
import { OptionSheet, SettingsRow } from '../common';
import { LANGUAGE_NAMES } from './languages';

const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const [choosing, setChoosing] = useState(false);
  const title = t('account.settings.language');
  return (
    <>
      <SettingsRow
        icon="globe-outline"
        label={title}
        value={LANGUAGE_NAMES[locale]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          title={title}
          options={OPTIONS}
          value={locale}
          onChoose={(chosen) => dispatch(chooseLanguage(chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

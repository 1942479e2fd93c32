import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { Text } from '../common';

export function ContactLine() {
  const { t } = useTranslation();
  const { contact } = useAppSelector(selectSettings);
  return (
    <Text variant="small" selectable>
      {contact ? t('community.contact', { contact }) : t('community.contactStaff')}
    </Text>
  );
}

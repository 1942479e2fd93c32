import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { Button, EmptyState } from '../common';
import { easiestSignUp, useHandOver } from './handover';

/** Stands in for reviews, which only members read. */
export function SignUpToRead() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handOver = useHandOver();
  return (
    <EmptyState pose="writing" title={t('account.visitor.reviews')} hint={t('account.visitor.reviewsHint')}>
      <Button
        kind="secondary"
        label={t('account.visitor.signUp')}
        onPress={() => handOver('SignUp', { signUpMethod: easiestSignUp() })}
      />
      <Button
        kind="plain"
        label={t('account.welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </EmptyState>
  );
}

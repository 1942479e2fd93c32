import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { useCardSeat } from '../../store/visits/ownVisit';
import { colors, space } from '../../theme';
import { LanguageSwitch } from '../account/LanguageSwitch';
import { Row, ScreenBannerContext, Stack, Tag, Text } from '../common';

function VisitorBanner() {
  const { t } = useTranslation();
  const { name } = useAppSelector(selectSettings);
  const seat = useCardSeat();
  return (
    <Stack style={styles.banner}>
      <Row gap="sm">
        <Row fill wrap style={styles.names}>
          <Text variant="strong" numberOfLines={1}>
            {name || t('common.appName')}
          </Text>
          {seat && (
            <Stack style={styles.seat}>
              <Tag label={seat} color="paper" />
            </Stack>
          )}
        </Row>
        <LanguageSwitch />
      </Row>
      <Text variant="caption" color="body" style={styles.warning}>
        {t('account.welcome.ageWarning')}
      </Text>
    </Stack>
  );
}

const banner = <VisitorBanner />;

/** For a screen that anyone may read. Someone with no account is told whose it is, and warned about age. */
export const underBarName = <Props extends object>(Page: ComponentType<Props>) =>
  function PublicPage(props: Props) {
    return (
      <ScreenBannerContext value={!useAppSelector(selectRole) && banner}>
        <Page {...props} />
      </ScreenBannerContext>
    );
  };

const styles = StyleSheet.create({
  banner: { paddingLeft: space.xl, backgroundColor: colors.selected },
  names: { columnGap: space.sm, paddingVertical: space.sm },
  seat: { maxWidth: '100%' },
  warning: { marginTop: -space.sm, paddingRight: space.xl, paddingBottom: space.sm, pointerEvents: 'none' },
});

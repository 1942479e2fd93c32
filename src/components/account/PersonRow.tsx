import { StyleSheet } from 'react-native';
import type { Person } from '../../../domain/account/operations';
import { staffNumberOf } from '../../../domain/till/stamps';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTill } from '../../store/till/books';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { joinFacts } from '../../utils/format';
import { Icon, Row, Stack, Tag, Tappable, Text } from '../common';

const ROLE_COLORS = { guest: 'slate', staff: 'info', admin: 'gold' } as const;

export function PersonFacts({ person: { userId, email, emailVerified, memberCode } }: { person: Person }) {
  const { t } = useTranslation();
  const number = staffNumberOf(useAppSelector(selectTill), userId);
  return (
    <Stack>
      <Text variant="small">{email ?? t('account.staff.passkeyOnly')}</Text>
      <Text variant="small">
        {joinFacts(
          memberCode,
          number !== null && t('till.staffNumber', { number }),
          email && !emailVerified && t('account.staff.unconfirmed'),
        )}
      </Text>
    </Stack>
  );
}

export function PersonRow({ person, isMe, onPress }: { person: Person; isMe: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { displayName: name, role } = person;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Stack aria-hidden align="center" justify="center" style={styles.initial}>
        <Text variant="strong" color="lavender" allowFontScaling={false}>
          {Array.from(name)[0]}
        </Text>
      </Stack>
      <Stack fill>
        <Row wrap style={styles.name}>
          <Text variant="strong">{isMe ? t('account.staff.me', { name }) : name}</Text>
          <Tag label={t(`account.staff.roles.${role}.title`)} color={ROLE_COLORS[role]} />
        </Row>
        <PersonFacts person={person} />
      </Stack>
      <Icon name="chevron-forward" size={18} color="dim" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  name: { columnGap: space.sm },
  initial: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    backgroundColor: colors.plum,
  },
});

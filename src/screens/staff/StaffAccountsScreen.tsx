import { useEffect, useState } from 'react';
import { MAX_PEOPLE_FOUND, type Person } from '../../../domain/account/operations';
import { ROLES } from '../../../domain/account/records';
import { PersonFacts, PersonRow } from '../../components/account/PersonRow';
import {
  Button,
  Callout,
  ChoiceCard,
  CountLine,
  EmptyState,
  FormSheet,
  List,
  Loadable,
  Screen,
  SearchField,
  Stack,
  Text,
  TopBar,
} from '../../components/common';
import { useDialogs } from '../../context/dialogs';
import { useTranslation } from '../../i18n';
import { usePeopleQuery } from '../../store/account/lookups';
import { selectUserId } from '../../store/account/session';
import { useAppSelector, useLookupLoading, useOperation } from '../../store/hooks';

const TYPING_PAUSE_MS = 400;

/** Each search is a call to the server, so it waits for a pause in the typing. */
function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}

export default function StaffAccountsScreen() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const myId = useAppSelector(selectUserId);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Person | null>(null);
  const query = useSettled(typed.trim());
  const lookup = usePeopleQuery(query);
  const people = lookup.currentData ?? [];
  const found = people.length < MAX_PEOPLE_FOUND ? 'found' : 'foundMany';

  function showSaved(): void {
    setChosen(null);
    toast(t('common.saved'));
    if (query) setTyped('');
    else void lookup.refetch();
  }

  return (
    <Screen header={<TopBar title={t('account.staff.title')} />}>
      <Stack gap="sm" padding="lg">
        <SearchField placeholder={t('account.staff.search')} value={typed} onChangeText={setTyped} />
        <Text variant="small">{t('account.staff.hint')}</Text>
      </Stack>
      <Loadable {...useLookupLoading(lookup)}>
        <CountLine text={t(`account.staff.${query ? found : 'team'}`, { count: people.length })} />
        <List
          data={people}
          keyExtractor={({ userId }) => userId}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <PersonRow person={item} isMe={item.userId === myId} onPress={() => setChosen(item)} />
          )}
          ListEmptyComponent={
            <EmptyState title={t('account.staff.nobody')} hint={t('account.staff.nobodyHint')} />
          }
        />
      </Loadable>
      {chosen && (
        <RoleSheet
          person={chosen}
          isMe={chosen.userId === myId}
          onSaved={showSaved}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}

interface RoleSheetProps {
  person: Person;
  isMe: boolean;
  onSaved: () => void;
  onClose: () => void;
}

function RoleSheet({ person, isMe, onSaved, onClose }: RoleSheetProps) {
  const { t } = useTranslation();
  const [role, setRole] = useState(person.role);
  const { run, busy, refusal } = useOperation('setRole');
  return (
    <FormSheet
      title={person.displayName}
      action={
        <Button
          label={t('common.save')}
          busy={busy}
          onPress={async () => (await run({ userId: person.userId, role })).ok && onSaved()}
        />
      }
      refusal={refusal}
      onClose={onClose}
    >
      <PersonFacts person={person} />
      {person.role === 'guest' && (
        <Callout text={t('account.staff.checkCode', { code: person.memberCode })} />
      )}
      {isMe && role !== 'admin' && <Callout tone="warning" text={t('account.staff.steppingDown')} />}
      <Stack role="radiogroup" aria-label={t('account.staff.role')} gap="sm">
        {ROLES.map((option) => (
          <ChoiceCard
            key={option}
            title={t(`account.staff.roles.${option}.title`)}
            line={t(`account.staff.roles.${option}.line`)}
            selected={option === role}
            onPress={() => setRole(option)}
          />
        ))}
      </Stack>
    </FormSheet>
  );
}

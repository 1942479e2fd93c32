import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../domain/account/operations';
import { ROLES } from '../../../domain/account/records';
import { useOperation } from '../../store/hooks';
import { Button, Callout, ChoiceCard, FormSheet, Stack } from '../common';
import { PersonFacts } from './PersonRow';

interface Props {
  person: Person;
  isMe: boolean;
  onSaved: () => void;
  onClose: () => void;
}

export function RoleSheet({ person, isMe, onSaved, onClose }: Props) {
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

import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isOfAge } from '../../../domain/account/age';
import {
  nameSchema,
  toPlainDate,
  typedBirthDateSchema,
  type NewProfile,
} from '../../../domain/account/profile';
import type { Outcome } from '../../../domain/operations';
import type { Refusal } from '../../../domain/refusal';
import { MINUTE } from '../../../domain/time';
import { useLocale } from '../../i18n';
import { chooseLanguage } from '../../store/account/profile';
import { useAppDispatch, useNow } from '../../store/hooks';
import { Button, Question, RefusalNote, Screen, StepFrame } from '../common';
import { HostMessage } from './HostMessage';
import { LegalLinks } from './LegalLinks';
import { BirthDateFields, LanguageCards, NameField } from './ProfileFields';
import { useSteps } from './useSteps';

const QUESTIONS = ['language', 'name', 'birthDate'] as const;

interface Props {
  /** A further step, for choosing how to sign in. */
  lastStep?: (finish: () => void) => ReactNode;
  finishLabel: string;
  /** Resolves to null if the last step is not filled in properly. */
  onFinish: (profile: NewProfile) => Promise<Outcome<unknown> | null>;
  busy: boolean;
  refusal: Refusal | null;
}

export function SignUpSteps({ lastStep, finishLabel, onFinish, busy, refusal }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const now = useNow(MINUTE);
  const name = useForm({ resolver: yupResolver(nameSchema), defaultValues: { displayName: '' } });
  const date = useForm({
    resolver: yupResolver(typedBirthDateSchema),
    defaultValues: { year: '', month: '', day: '' },
  });
  const [tooYoung, setTooYoung] = useState(false);
  const { position, leaving, forward, back, backTo, leave } = useSteps(
    name.formState.isDirty,
    tooYoung ? correctDate : undefined,
  );

  async function finish(): Promise<void> {
    if (busy) return;
    const birthDate = toPlainDate(typedBirthDateSchema.cast(date.getValues()));
    const outcome = await onFinish({ ...nameSchema.cast(name.getValues()), birthDate, locale });
    const code = outcome?.ok === false && outcome.refusal.code;
    setTooYoung(code === 'under_age');
    if (code !== 'name_not_allowed') return;
    name.setError('displayName', { message: `account.refusals.${code}` });
    backTo(QUESTIONS.indexOf('name'));
  }

  const answers = {
    language: forward,
    name: name.handleSubmit(forward),
    birthDate: date.handleSubmit((typed) => {
      // Someone who is already signed in goes straight to the server, whose refusal also removes their Auth user.
      if (!lastStep) return finish();
      return isOfAge(toPlainDate(typed), now) ? forward() : setTooYoung(true);
    }),
  };
  const question = QUESTIONS[position.index];
  const total = QUESTIONS.length + (lastStep ? 1 : 0);
  const isLast = position.index === total - 1;
  const toldElsewhere = refusal?.code === 'under_age' || refusal?.code === 'name_not_allowed';

  function correctDate(): void {
    setTooYoung(false);
    if (!question) void back();
  }

  if (tooYoung) return <AgeRefusal onLeave={leave} onCorrect={correctDate} />;
  return (
    <StepFrame
      position={position}
      total={total}
      onBack={back}
      footer={
        <>
          {isLast && !toldElsewhere && <RefusalNote refusal={refusal} />}
          <Button
            size="large"
            label={isLast ? finishLabel : t('common.next')}
            busy={busy || leaving}
            onPress={question ? answers[question] : finish}
          />
        </>
      }
    >
      {question ? (
        <Question title={t(`account.signUp.${question}.title`)} hint={t(`account.signUp.${question}.hint`)} />
      ) : (
        lastStep?.(() => void finish())
      )}
      {question === 'language' && (
        <LanguageCards value={locale} onChange={(chosen) => dispatch(chooseLanguage(chosen))} />
      )}
      {question === 'name' && <NameField form={name} onSubmit={answers.name} />}
      {question === 'birthDate' && <BirthDateFields form={date} onSubmit={answers.birthDate} />}
      {isLast && <LegalLinks note={t('account.signUp.consent')} />}
    </StepFrame>
  );
}

function AgeRefusal({ onLeave, onCorrect }: { onLeave: () => void; onCorrect: () => void }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button size="large" label={t('account.tooYoung.leave')} onPress={onLeave} />
      <Button kind="plain" size="small" label={t('account.tooYoung.correct')} onPress={onCorrect} />
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" footer={footer}>
      <HostMessage pose="sorry" title={t('account.refusals.under_age')} line={t('account.tooYoung.line')} />
    </Screen>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  nameSchema,
  toPlainDate,
  typedBirthDateSchema,
  type NewProfile,
} from '../../../domain/account/profile';
import type { Outcome } from '../../../domain/operations';
import type { Refusal, RefusalCode } from '../../../domain/refusal';
import { useLocale, useTranslation } from '../../i18n';
import { chooseLanguage } from '../../store/account/profile';
import { checkBirthDate } from '../../store/account/signUp';
import { useAction, useAppDispatch } from '../../store/hooks';
import { Button, Question, RefusalNote, Screen, StepFrame } from '../common';
import { HostMessage } from './HostMessage';
import { LegalLinks } from './LegalLinks';
import { BirthDateFields, LanguageCards, NameField } from './ProfileFields';
import { useConfirmationMail } from './useConfirmationMail';
import { useSteps } from './useSteps';

const QUESTIONS = ['language', 'name', 'birthDate'] as const;

interface Props {
  /** Takes the language question's place, beneath the name: whoever has read the menu has a language already. */
  opening?: ReactNode;
  /** A further step, for choosing how to sign in. */
  lastStep?: (finish: () => void) => ReactNode;
  /** Beneath whichever step is the last. */
  closing?: ReactNode;
  /** The way on from a refusal, pinned with it. */
  remedy?: ReactNode;
  finishLabel: string;
  /** Resolves to null if the last step is not filled in properly. */
  onFinish: (profile: NewProfile) => Promise<Outcome<unknown> | null>;
  busy: boolean;
  refusal: Refusal | null;
}

/** Each has a page of its own, or is shown beside its field. */
const TOLD_ELSEWHERE: (RefusalCode | undefined)[] = ['under_age', 'born_in_future', 'name_not_allowed'];

export function SignUpSteps({
  opening,
  lastStep,
  closing,
  remedy,
  finishLabel,
  onFinish,
  busy,
  refusal,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const sendConfirmation = useConfirmationMail();
  const ageCheck = useAction(checkBirthDate);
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
  const questions = QUESTIONS.slice(opening ? 1 : 0);

  function pointOut({ code }: Refusal): void {
    const problem = { message: `account.refusals.${code}` };
    setTooYoung(code === 'under_age');
    if (code === 'name_not_allowed') {
      name.setError('displayName', problem);
      backTo(questions.indexOf('name'));
    } else if (code === 'born_in_future') {
      date.setError('year', problem);
      backTo(questions.indexOf('birthDate'));
    }
  }

  async function finish(): Promise<void> {
    if (busy) return;
    const birthDate = toPlainDate(typedBirthDateSchema.cast(date.getValues()));
    const outcome = await onFinish({ ...nameSchema.cast(name.getValues()), birthDate, locale });
    if (outcome?.ok) await sendConfirmation();
    else if (outcome) pointOut(outcome.refusal);
  }

  const answers = {
    language: forward,
    name: name.handleSubmit(forward),
    birthDate: date.handleSubmit(async (typed) => {
      if (!lastStep) return finish();
      const checked = await ageCheck.run(toPlainDate(typed));
      return checked.ok ? forward() : pointOut(checked.refusal);
    }),
  };
  const question = questions[position.index];
  const total = questions.length + (lastStep ? 1 : 0);
  const isLast = position.index === total - 1;
  const standing = isLast ? refusal : question === 'birthDate' ? ageCheck.refusal : null;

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
          {!TOLD_ELSEWHERE.includes(standing?.code) && <RefusalNote refusal={standing} />}
          {isLast && remedy}
          <Button
            size="large"
            label={isLast ? finishLabel : t('common.next')}
            busy={busy || leaving || ageCheck.busy}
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
      {position.index === 0 && opening}
      {isLast && closing}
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

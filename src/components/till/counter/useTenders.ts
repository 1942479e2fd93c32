import { useForm, useWatch } from 'react-hook-form';
import type { CounterMethod, Tender } from '../../../../domain/till/records';
import { amountOf, sharesOf } from '../../../../domain/till/tenders';

interface Draft {
  /** A share with no amount typed takes an even part of what the others leave. */
  shares: { method: CounterMethod | null; typedJpy: number | null }[];
  /** Only helps with the change, and is not recorded. */
  receivedJpy: number | null;
}

const NEW_SHARE = { method: null, typedJpy: null };

/** How a bill is being paid. `tenders` is null until that adds up, with enough cash on the counter. */
export function useTenders(dueJpy: number) {
  const { control, setValue } = useForm<Draft>({ defaultValues: { shares: [NEW_SHARE], receivedJpy: null } });
  const [drafts, receivedJpy] = useWatch({ control, name: ['shares', 'receivedJpy'] });
  const amounts = sharesOf(
    dueJpy,
    drafts.map(({ typedJpy }) => (Number.isSafeInteger(typedJpy) ? typedJpy : null)),
  );
  const shares = drafts.map(({ method, typedJpy }, index) => {
    const amountJpy = typedJpy ?? amounts[index] ?? 0;
    return { method, amountJpy, valid: Number.isSafeInteger(amountJpy) && amountJpy > 0 };
  });
  const chosen = shares.flatMap(({ method, amountJpy, valid }): Tender<CounterMethod>[] =>
    method && valid ? [{ method, amountJpy }] : [],
  );
  const cashJpy = amountOf(chosen.filter(({ method }) => method === 'cash'));
  const changeJpy = cashJpy > 0 ? (receivedJpy ?? cashJpy) - cashJpy : 0;
  const covered = chosen.length === shares.length && amountOf(chosen) === dueJpy;
  const enoughCash = Number.isSafeInteger(changeJpy) && changeJpy >= 0;
  const tenders = covered && enoughCash ? chosen : null;

  return {
    control,
    dueJpy,
    shares,
    cashJpy,
    changeJpy,
    tenders: dueJpy === 0 ? [] : tenders,
    choose: (index: number, method: CounterMethod) => setValue(`shares.${index}.method`, method),
    splitInto: (ways: number) =>
      setValue(
        'shares',
        Array.from({ length: ways }, (_, index) => ({ ...NEW_SHARE, method: drafts[index]?.method ?? null })),
      ),
  };
}

export type TenderDraft = ReturnType<typeof useTenders>;

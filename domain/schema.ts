import { array, boolean, number, object, string, type ISchema, type ObjectShape } from 'yup';
import { lengthOf, toHalfWidth, visibleLengthOf } from './text';
import { isClockTime, isPlainDate } from './time';
import { readDate } from './writtenDate';

// The building blocks of every input, shared by the forms and the server.

type FieldProblem =
  | 'required'
  | 'invalid'
  | 'tooShort'
  | 'tooLong'
  | 'tooSmall'
  | 'tooLarge'
  | 'tooMany'
  | 'notNumber'
  | 'notWhole'
  | 'notDate'
  | 'notTime';

/** A schema's message is a translation key and a limit, such as `common.problems.tooLong:30`. */
const problem = (kind: FieldProblem, limit?: number): string =>
  limit === undefined ? `common.problems.${kind}` : `common.problems.${kind}:${limit}`;

export const shape = <Fields extends ObjectShape>(fields: Fields) => object(fields).noUnknown().required();

/** Safe as a Firestore document id: no slashes, dots or reserved underscores. */
export const id = () =>
  string()
    .required(problem('required'))
    .matches(/^[A-Za-z0-9][\w-]{0,127}$/, problem('invalid'));

export const text = (min: number, max: number) =>
  string()
    .trim()
    .defined(problem('required'))
    // Half of an emoji cannot be stored.
    .matches(/^[^\ud800-\udfff]*$/u, problem('invalid'))
    .test({
      message: min === 1 ? problem('required') : problem('tooShort', min),
      skipAbsent: true,
      test: (value) => min === 0 || visibleLengthOf(value) >= min,
    })
    .test({ message: problem('tooLong', max), skipAbsent: true, test: (value) => lengthOf(value) <= max });

const isBlank = (value: unknown): boolean => typeof value === 'string' && visibleLengthOf(value) === 0;

/** Text that may be empty unless its translation is: one language is enough, since each falls back to the other. */
export const textOr = (translation: string, max: number, message = problem('required')) =>
  text(0, max).when(translation, {
    is: isBlank,
    then: (schema) => schema.test({ message, test: (value) => !isBlank(value) }),
  });

export const decimal = (min: number, max: number) =>
  number()
    .typeError(problem('notNumber'))
    .required(problem('required'))
    .min(min, problem('tooSmall', min))
    .max(max, problem('tooLarge', max));

export const whole = (min: number, max: number) => decimal(min, max).integer(problem('notWhole'));

export const flag = () => boolean().required(problem('required'));

export const choice = <Option extends string>(options: readonly Option[]) =>
  string().required(problem('required')).oneOf(options, problem('invalid'));

export const list = <Item>(item: ISchema<Item>, min: number, max: number) =>
  array(item).required(problem('required')).min(min, problem('required')).max(max, problem('tooMany', max));

export const instant = () => whole(0, Date.UTC(2200, 0));

export const plainDate = () =>
  string()
    .required(problem('required'))
    .test({ message: problem('notDate'), skipAbsent: true, test: isPlainDate });

export const clockTime = () =>
  string()
    .required(problem('required'))
    .test({ message: problem('notTime'), skipAbsent: true, test: isClockTime });

/** For a form's `transform`: tidies what was typed, and leaves anything else for the checks to refuse. */
export const typed =
  (tidy: (halfWidth: string) => string | null) =>
  (value: unknown): unknown =>
    typeof value === 'string' ? tidy(toHalfWidth(value)) : value;

/** A date as it is typed into a form, or null if nothing is. */
export const typedDate = () => plainDate().transform(typed((date) => readDate(date) ?? (date || null)));

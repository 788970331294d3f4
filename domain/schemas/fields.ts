import { isValid, parseISO } from 'date-fns';
import * as yup from 'yup';
import { isDay } from '../days';
import { isStorable, lengthOf } from '../text';

// yup's own type errors quote the value, and a failure never echoes a request.
const mustBe =
  (what: string) =>
  ({ path }: { path: string }) =>
    `${path} must be ${what}`;

/** Undoes yup's coercion: "5" is not a number. */
const asSent = (_cast: unknown, original: unknown) => original;

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
const INSTANT =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,9})?(?:Z|[+-]\d\d:\d\d)$/;

export const anyText = () =>
  yup.string().transform(asSent).typeError(mustBe('text'));

export const text = (limit: number) =>
  anyText().test(
    'text',
    mustBe(`plain text of at most ${limit} characters`),
    value => !value || (isStorable(value) && lengthOf(value) <= limit),
  );

export const choice = <T extends string>(values: readonly T[]) =>
  anyText().oneOf(values);

export const uuid = () =>
  anyText()
    .transform((value: unknown) =>
      typeof value === 'string' ? value.toLowerCase() : value,
    )
    .matches(UUID, mustBe('a UUID'));

export const day = () =>
  anyText().test(
    'day',
    mustBe('a date like 2027-01-07'),
    value => typeof value !== 'string' || isDay(value),
  );

const isInstant = (value: unknown): value is string =>
  typeof value === 'string' && INSTANT.test(value) && isValid(parseISO(value));

export const instant = () =>
  anyText()
    .transform((value: unknown) =>
      isInstant(value) ? new Date(value).toISOString() : value,
    )
    .test(
      'instant',
      mustBe('a time like 2027-01-07T12:00:00.000Z'),
      value => typeof value !== 'string' || isInstant(value),
    );

export const quantity = (most: number) =>
  yup.number().transform(asSent).typeError(mustBe('a number')).min(0).max(most);

export const positive = (most: number) => quantity(most).moreThan(0);

export const flag = () =>
  yup.boolean().transform(asSent).typeError(mustBe('true or false'));

export const list = (most: number) =>
  yup.array().typeError(mustBe('a list')).max(most);

export const shape = <S extends yup.ObjectShape>(fields: S) =>
  yup
    .object(fields)
    // Unknown keys are dropped here: yup trips over one named "constructor".
    .transform((value: unknown) =>
      value && typeof value === 'object' && !Array.isArray(value)
        ? Object.fromEntries(
            Object.entries(value).filter(([key]) => Object.hasOwn(fields, key)),
          )
        : value,
    )
    .typeError(mustBe('an object'))
    .required();

export type Checked<T> = { value: T } | { problem: string };

/** The cleaned value, or a sentence that names the first wrong field. */
export function check<T>(
  schema: { validateSync(value: unknown): T },
  value: unknown,
): Checked<T> {
  try {
    return { value: schema.validateSync(value) };
  } catch (error) {
    if (yup.ValidationError.isError(error)) return { problem: error.message };
    throw error;
  }
}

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
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,9})?(?:Z|[+-][01]\d:\d\d)$/;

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
  typeof value === 'string' &&
  INSTANT.test(value) &&
  isDay(value.slice(0, 10)) &&
  !Number.isNaN(Date.parse(value));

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

/** yup casts every item before it tests the length, so an oversized list is truncated first. */
export const list = (maxLength: number) =>
  yup
    .array()
    .transform((value: unknown) =>
      Array.isArray(value) ? value.slice(0, maxLength + 1) : value,
    )
    .typeError(mustBe('a list'))
    .max(maxLength);

const isNonScalar = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

const acceptsNonScalar = (schema: unknown) =>
  schema instanceof yup.ObjectSchema || schema instanceof yup.ArraySchema;

/**
 * Removes the input that makes yup's cast throw: an unknown key such as
 * "constructor", and an object in a scalar field whose `toString` fails. The
 * latter becomes `{}`, which fails the field's type check.
 */
function sanitizeInput(fields: yup.ObjectShape, input: unknown): unknown {
  if (!isNonScalar(input) || Array.isArray(input)) return input;
  const sanitized: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(input)) {
    if (Object.hasOwn(fields, key))
      sanitized[key] =
        isNonScalar(value) && !acceptsNonScalar(fields[key]) ? {} : value;
  }
  return sanitized;
}

export const shape = <S extends yup.ObjectShape>(fields: S) =>
  yup
    .object(fields)
    .transform((input: unknown) => sanitizeInput(fields, input))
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

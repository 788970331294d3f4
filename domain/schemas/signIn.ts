import { anyText } from './fields';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;

const tidied = (tidy: (text: string) => string) => (value: unknown) =>
  typeof value === 'string' ? tidy(value) : value;

export const emailField = (message: string) =>
  anyText()
    .transform(tidied(text => text.trim().toLowerCase()))
    .required(message)
    .max(254, message)
    .email(message)
    .matches(/@.+\./, message);

/** A code pasted from a mail may bring spaces along. */
export const codeField = (message: string) =>
  anyText()
    .transform(tidied(text => text.normalize('NFKC').replace(/[\s-]/g, '')))
    .required(message)
    .matches(new RegExp(`^\\d{${CODE_DIGITS}}$`), message);

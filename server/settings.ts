import * as yup from 'yup';
import { check } from '@domain/schemas/fields';
import { SetupError } from './command';

const required = () =>
  yup.string().required(({ path }) => `${path} is not set.`);

const BAD_PORT = 'PORT must be a number from 0 to 65535.';

const database = yup.object({
  DATABASE_URL: required().matches(
    /^postgres(?:ql)?:\/\//,
    'DATABASE_URL must start with postgres://.',
  ),
});

const server = database.shape({
  SMTP_URL: required().matches(
    /^smtps?:\/\//,
    'SMTP_URL must start with smtp:// or smtps://.',
  ),
  MAIL_FROM: required(),
  AUTH_SECRET: required().min(32, 'AUTH_SECRET needs 32 characters or more.'),
  PORT: yup
    .number()
    .typeError(BAD_PORT)
    .integer(BAD_PORT)
    .min(0, BAD_PORT)
    .max(65535, BAD_PORT)
    .default(8787),
  HOST: yup.string().default('127.0.0.1'),
  TRUSTED_PROXIES: yup.string().default(''),
  LOG_LEVEL: yup
    .string()
    .oneOf(['info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Settings = yup.InferType<typeof server>;
type Environment = Record<string, string | undefined>;

function read<S extends yup.AnyObjectSchema>(
  schema: S,
  environment: Environment,
): yup.InferType<S> {
  const names = Object.keys(schema.fields);
  const given = Object.fromEntries(
    names.map(name => [name, environment[name] || undefined]),
  );
  const problems = names.flatMap(name => {
    const checked = check(schema.pick([name]), given);
    return 'problem' in checked ? [checked.problem] : [];
  });
  if (problems.length > 0) throw new SetupError(problems.join(' '));
  return schema.cast(given);
}

export const readSettings = (environment: Environment) =>
  read(server, environment);

export const readDatabaseUrl = (environment: Environment) =>
  read(database, environment).DATABASE_URL;

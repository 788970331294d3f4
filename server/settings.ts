import { attempt } from 'es-toolkit';
import proxyAddress from 'proxy-addr';
import * as yup from 'yup';
import { check } from '@domain/schemas/fields';
import { SetupError } from './command';

const required = () =>
  yup.string().required(({ path }) => `${path} is not set.`);

const BAD_PORT = 'PORT must be a number from 0 to 65535.';

/** Returns a predicate for the addresses that `trustedProxies` lists. Throws if the list is invalid. */
export const compileTrustedProxies = (trustedProxies: string) =>
  proxyAddress.compile(trustedProxies.split(/[\s,]+/).filter(Boolean));

function isProxyList(trustedProxies: string): boolean {
  const [error] = attempt(() => compileTrustedProxies(trustedProxies));
  return error === null;
}

const database = yup.object({
  DATABASE_URL: required().matches(
    /^postgres(?:ql)?:\/\//,
    'DATABASE_URL must start with postgres://.',
  ),
});

const server = database.shape({
  SMTP_URL: required().test(
    'url',
    'SMTP_URL must be a URL like smtps://user:password@mail.example.com.',
    url => /^smtps?:\/\//.test(url) && URL.canParse(url),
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
  TRUSTED_PROXIES: yup
    .string()
    .default('')
    .test(
      'proxies',
      'TRUSTED_PROXIES must list IP addresses or subnets, like 127.0.0.1, 10.0.0.0/8.',
      isProxyList,
    ),
  LOG_LEVEL: yup
    .string()
    .oneOf(
      ['info', 'warn', 'error', 'silent'],
      'LOG_LEVEL must be info, warn, error or silent.',
    )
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

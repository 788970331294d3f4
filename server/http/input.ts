import type { Context } from 'hono';
import { check } from '@domain/schemas/fields';
import { badRequest } from './failures';

type Schema<T> = Parameters<typeof check<T>>[0];

function accept<T>(schema: Schema<T>, sent: unknown): T {
  const checked = check(schema, sent);
  if ('problem' in checked) throw badRequest(checked.problem);
  return checked.value;
}

export async function readBody<T>(
  context: Context,
  schema: { label(name: string): Schema<T> },
): Promise<T> {
  const sent = await context.req.json<unknown>().catch(() => {
    throw badRequest('The body must be JSON');
  });
  return accept(schema.label('The body'), sent);
}

export const readQuery = <T>(context: Context, schema: Schema<T>): T =>
  accept(schema, { ...context.req.query() });

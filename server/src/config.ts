import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((list) => list.split(',').map((item) => item.trim()))
    .transform((items) => items.filter((item) => item !== ''))
    .pipe(z.array(itemSchema));
}

const originSchema = z
  .string()
  .regex(/^https?:\/\/[^/]+$/, 'Expected an origin without a path, such as https://example.com');
const proxyHopCountSchema = z.string().regex(/^\d+$/).transform(Number);
const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected a proxy count, or a list of addresses and subnets',
);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

export const configSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUST_PROXY: z.union([proxyHopCountSchema, createListSchema(proxyAddressSchema)]).default(0),
  RATE_LIMIT_PER_ADDRESS: z.coerce.number().int().positive().default(60),
  RATE_LIMIT_PER_ACCOUNT: z.coerce.number().int().positive().default(10),
});

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

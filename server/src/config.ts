import { z } from 'zod';

const nonNegativeIntegerSchema = z.coerce.number().pipe(z.int32().min(0));
const positiveIntegerSchema = z.coerce.number().pipe(z.int32().min(1));

export const configSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }),
  AI_MODEL: z.string({ error: 'expected a model name' }),
  AI_API_KEY: z.string().optional(),
  AI_MAX_OUTPUT_TOKENS: positiveIntegerSchema.default(2000),
  DATABASE_URL: z
    .string({ error: 'expected a postgres:// connection URL' })
    .regex(/^postgres(ql)?:\/\//),
  PORT: nonNegativeIntegerSchema.pipe(z.number().max(65535)).default(3000),
  TRUST_PROXY_HOPS: nonNegativeIntegerSchema.default(0),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(20),
  AUTOFILL_DAILY_QUOTA: positiveIntegerSchema.default(2000),
  ANALYSIS_DAILY_QUOTA: positiveIntegerSchema.default(500),
});

export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** A blank value, such as the `AI_API_KEY=` line of a copied .env.example, counts as unset. */
export function omitBlankVariables(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
}

/** The thrown error names each invalid variable but no value, since values include secrets. */
export function parseConfig<T>(schema: z.ZodType<T>, environment: Environment): T {
  const result = schema.safeParse(omitBlankVariables(environment));
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
  throw new Error(`Invalid configuration\n${descriptions.join('\n')}`);
}

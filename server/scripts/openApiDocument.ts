import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import {
  analysisRequestSchema,
  analysisResponseSchema,
  MAX_ANALYSIS_BODY_BYTES,
} from '../src/analysis/schemas.js';
import {
  autofillRequestSchema,
  autofillResponseSchema,
  MAX_AUTOFILL_BODY_BYTES,
} from '../src/autofill/schemas.js';
import { healthResponseSchema } from '../src/health/schemas.js';
import { errorResponseSchema, STATUS_BY_ERROR_CODE } from '../src/http/apiError.js';

function describeJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeRequest(schema: z.ZodType, maxBodyBytes: number): RouteConfig['request'] {
  const description = `At most ${maxBodyBytes} bytes. Lengths count code points after trimming.`;
  return { body: { required: true, description, content: describeJson(schema) } };
}

function describeErrorResponses(): RouteConfig['responses'] {
  const codesByStatus = new Map<number, string[]>();
  for (const [code, status] of Object.entries(STATUS_BY_ERROR_CODE)) {
    codesByStatus.set(status, [...(codesByStatus.get(status) ?? []), code]);
  }
  codesByStatus.delete(STATUS_BY_ERROR_CODE.not_found);
  return Object.fromEntries(
    [...codesByStatus].map(([status, codes]) => [
      status,
      { description: codes.join(', '), content: describeJson(errorResponseSchema) },
    ]),
  );
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerPath({
    method: 'post',
    path: '/ai/autofill',
    operationId: 'requestAutofill',
    summary: "Draft a product's category and ingredients from its name and brand",
    request: describeRequest(autofillRequestSchema, MAX_AUTOFILL_BODY_BYTES),
    responses: {
      200: { description: 'An unverified draft', content: describeJson(autofillResponseSchema) },
      ...describeErrorResponses(),
    },
  });
  registry.registerPath({
    method: 'post',
    path: '/ai/analysis',
    operationId: 'requestAnalysis',
    summary: 'Describe skin tendencies from anonymised product summaries',
    request: {
      ...describeRequest(analysisRequestSchema, MAX_ANALYSIS_BODY_BYTES),
      headers: z.object({
        'Accept-Language': z.string().optional().meta({ description: '`en` (default) or `ja`' }),
      }),
    },
    responses: {
      200: { description: 'The analysis', content: describeJson(analysisResponseSchema) },
      ...describeErrorResponses(),
    },
  });
  registry.registerPath({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Liveness check; contacts neither the database nor the provider',
    responses: {
      200: { description: 'The process is serving', content: describeJson(healthResponseSchema) },
    },
  });
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Najimi API', version: '1.0.0' },
  });
}

import { gzipSync } from 'node:zlib';
import request from 'supertest';
import { describe, expect, it } from 'vitest';

import { ENDPOINTS, postAnalysis, postAutofill } from './support/requests.js';
import { startTestApp } from './support/testApp.js';

describe.each(ENDPOINTS)('$endpoint body', ({ postRequest, maxBodyBytes }) => {
  it(`reaches validation at ${maxBodyBytes} bytes`, async () => {
    const { baseUrl } = await startTestApp();
    const { body } = await postRequest(baseUrl, '{}'.padEnd(maxBodyBytes));
    expect(body.code).toBe('invalid_request');
  });

  it('returns 413 with the limit one byte past it', async () => {
    const { baseUrl } = await startTestApp();
    const { body } = await postRequest(baseUrl, '{}'.padEnd(maxBodyBytes + 1)).expect(413);
    expect(body).toEqual({
      code: 'body_too_large',
      message: `Request body exceeds ${maxBodyBytes} bytes`,
    });
  });

  it('is measured after decompression', async () => {
    const { baseUrl } = await startTestApp();
    const { status } = await postRequest(baseUrl, gzipSync('{}'.padEnd(maxBodyBytes + 1)))
      .set('Content-Encoding', 'gzip')
      .serialize((buffer) => buffer);
    expect(status).toBe(413);
  });

  it('returns 400 for malformed JSON', async () => {
    const { baseUrl } = await startTestApp();
    const { status, body } = await postRequest(baseUrl, '{"name":');
    expect([status, body.code]).toEqual([400, 'malformed_json']);
  });

  it.each(['text/plain', 'application/json; charset=shift_jis'])(
    'returns 415 for %s',
    async (contentType) => {
      const { baseUrl } = await startTestApp();
      const { status, body } = await postRequest(baseUrl, '{}').type(contentType);
      expect([status, body.code]).toEqual([415, 'unsupported_media_type']);
    },
  );
});

describe('rate limit', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' };

  it('is shared by both endpoints', async () => {
    const { baseUrl } = await startTestApp({ environment });
    await postAutofill(baseUrl).expect(200);
    const { status, body } = await postAnalysis(baseUrl).expect('Retry-After', /^\d+$/);
    expect([status, body.code]).toEqual([429, 'rate_limited']);
  });

  it('applies before the body is parsed', async () => {
    const { baseUrl } = await startTestApp({ environment });
    await postAutofill(baseUrl, '{').expect(400);
    expect((await postAutofill(baseUrl, '{')).status).toBe(429);
  });

  it('does not apply to the health route', async () => {
    const { baseUrl } = await startTestApp({ environment });
    await postAutofill(baseUrl);
    expect((await request(baseUrl).get('/health')).status).toBe(200);
  });

  it.each([
    [429, '0'],
    [200, '1'],
  ])(
    'returns %i to a second forwarded address with TRUST_PROXY_HOPS %s',
    async (expectedStatus, hopCount) => {
      const { baseUrl } = await startTestApp({
        environment: { ...environment, TRUST_PROXY_HOPS: hopCount },
      });
      await postAutofill(baseUrl).set('X-Forwarded-For', '203.0.113.1');
      const { status } = await postAutofill(baseUrl).set('X-Forwarded-For', '203.0.113.2');
      expect(status).toBe(expectedStatus);
    },
  );
});

describe('daily quota', () => {
  const environment = { AUTOFILL_DAILY_QUOTA: '1', ANALYSIS_DAILY_QUOTA: '1' };

  it.each(ENDPOINTS)('stops $endpoint provider calls once exhausted', async ({ postRequest }) => {
    const { baseUrl, providerRequests } = await startTestApp({ environment });
    await postRequest(baseUrl);
    const { status, body } = await postRequest(baseUrl);
    expect([status, body.code, providerRequests.length]).toEqual([429, 'quota_exceeded', 1]);
  });

  it('counts each endpoint separately', async () => {
    const { baseUrl } = await startTestApp({ environment });
    await postAutofill(baseUrl);
    expect((await postAnalysis(baseUrl)).status).toBe(200);
  });

  it('does not count an invalid request', async () => {
    const { baseUrl } = await startTestApp({ environment });
    await postAutofill(baseUrl, {});
    expect((await postAutofill(baseUrl)).status).toBe(200);
  });

  it('returns 503 without a provider call when the store fails', async () => {
    const quotaStore = { incrementCount: () => Promise.reject(new Error('ECONNREFUSED')) };
    const { baseUrl, providerRequests } = await startTestApp({ dependencies: { quotaStore } });
    const { status, body } = await postAutofill(baseUrl);
    expect([status, body.code, providerRequests.length]).toEqual([503, 'quota_unavailable', 0]);
  });
});

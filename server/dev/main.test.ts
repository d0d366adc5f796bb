import request from 'supertest';
import { expect, it } from 'vitest';

import { postAnalysis, postAutofill } from '../test/support/requests.js';
import { startServerProcess } from '../test/support/serverProcess.js';
import { startTestApp } from '../test/support/testApp.js';

it('serves labelled sample output with no key and no database', async () => {
  const { baseUrl } = await startServerProcess('dev/main.ts', {});
  expect((await postAutofill(baseUrl)).body.ingredients).toContain('Sample Output');
  expect((await postAnalysis(baseUrl)).body.text).toContain('sample output');
});

it('labels Japanese sample output in Japanese', async () => {
  const { baseUrl } = await startTestApp();
  expect((await postAutofill(baseUrl, { name: '化粧水' })).text).toContain('サンプル出力');
  expect((await postAnalysis(baseUrl).set('Accept-Language', 'ja')).text).toContain('サンプル出力');
});

it("allows the browser preview's CORS preflight", async () => {
  const { baseUrl } = await startServerProcess('dev/main.ts', {});
  const { headers } = await request(baseUrl).options('/ai/autofill').set({
    Origin: 'http://localhost:8081',
    'Access-Control-Request-Method': 'POST',
    'Access-Control-Request-Headers': 'content-type',
  });
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'content-type',
  });
});

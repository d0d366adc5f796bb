import request from 'supertest';

export const ZERO_LEVELS = {
  redness: 0,
  tightness: 0,
  oiliness: 0,
  pores: 0,
  breakouts: 0,
  scent: 0,
};

export function buildProductSummary(overrides = {}) {
  return {
    category: 'toner',
    levels: { ...ZERO_LEVELS, redness: 1.5 },
    useDays: 12,
    ingredients: ['Water', 'Ethanol'],
    ...overrides,
  };
}

export function postAutofill(baseUrl, body: object | string = { name: 'Rice Toner' }) {
  return request(baseUrl).post('/ai/autofill').type('json').send(body);
}

export function postAnalysis(
  baseUrl,
  body: object | string = { products: [buildProductSummary()] },
) {
  return request(baseUrl).post('/ai/analysis').type('json').send(body);
}

export const ENDPOINTS = [
  { endpoint: 'autofill', postRequest: postAutofill, maxBodyBytes: 4096, timeoutMs: 12_000 },
  { endpoint: 'analysis', postRequest: postAnalysis, maxBodyBytes: 524_288, timeoutMs: 40_000 },
];

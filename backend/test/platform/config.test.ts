import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { loadProductionConfig } from '../../src/config.js';
import { PRODUCTION_ENVIRONMENT } from '../support/production.js';

describe('the production configuration', () => {
  it.each(Object.keys(PRODUCTION_ENVIRONMENT))('names %s when it is missing', (name) => {
    expect(() => loadProductionConfig({ ...PRODUCTION_ENVIRONMENT, [name]: '' })).toThrow(`${name} is missing`);
  });

  it('has each of its settings in .env.example', () => {
    const readFile = (path) => readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');
    const names = ['src/config.ts', 'src/gateways/commerce.ts'].flatMap((path) =>
      readFile(path).match(/(?<=^ +)[A-Z_]+(?=:)/gm),
    );

    expect(names.length).toBeGreaterThan(20);
    expect(names.filter((name) => !readFile('.env.example').includes(`${name}=`))).toEqual([]);
  });

  it('refuses a public URL without HTTPS', () => {
    expect(() => loadProductionConfig({ ...PRODUCTION_ENVIRONMENT, PUBLIC_URL: 'http://linden.example' })).toThrow(
      'PUBLIC_URL',
    );
  });

  it('drops a trailing slash from the public URL', () => {
    expect(loadProductionConfig({ ...PRODUCTION_ENVIRONMENT, PUBLIC_URL: 'https://linden.example/' }).publicUrl).toBe(
      'https://linden.example',
    );
  });
});

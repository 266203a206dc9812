import accepts from '@fastify/accepts';
import type { FastifyInstance } from 'fastify';
import { DEFAULT_LOCALE, getTranslator, listLanguages, type Translator } from '../i18n/index.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Follows the Accept-Language header, for public pages. Text for an account uses `getUserTranslator`. */
    readonly t: Translator;
  }
}

export async function registerLanguage(app: FastifyInstance): Promise<void> {
  await app.register(accepts);
  app.decorateRequest('t', {
    getter() {
      return getTranslator(this.accepts().language(listLanguages()) || DEFAULT_LOCALE);
    },
  });
}

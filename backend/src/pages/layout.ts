import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { html, type Html } from './html.js';

/** The response schema of a route that returns a web page. */
export const pageResponseSchema = { 200: z.string() };

export interface PageContent {
  title: string;
  body: Html;
  /** Further tags for `<head>`: same-origin scripts and stylesheets. */
  head?: Html;
}

export function renderPage(reply: FastifyReply, { title, body, head }: PageContent): string {
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
  return html`<!doctype html>
    <html lang="${reply.request.t('formats.language')}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Linden</title>
        <link rel="icon" href="/assets/logo.svg" />
        <link rel="stylesheet" href="/assets/page.css" />
        ${head}
      </head>
      <body>
        <header><img src="/assets/logo.svg" alt="" width="28" height="28" />Linden</header>
        <main>${body}</main>
      </body>
    </html>`.markup;
}

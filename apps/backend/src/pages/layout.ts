import { hash } from 'node:crypto';

import { html, raw } from 'hono/html';
import { secureHeaders } from 'hono/secure-headers';

import type { Site } from './site';
import { STYLESHEET } from './stylesheet';

export type Html = ReturnType<typeof html>;

export const pageHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${hash('sha256', STYLESHEET, 'base64')}'`],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  // The proxy that terminates TLS owns this header.
  strictTransportSecurity: false,
});

export function renderContactLink({ supportEmail }: Site): Html {
  return html`<a href="mailto:${supportEmail}">${supportEmail}</a>`;
}

export function renderPage(site: Site, title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Tokkun</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <header>Tokkun</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <nav aria-label="Help and legal">
            <a href="${site.supportUrl}">Support</a>
            <a href="${site.privacyUrl}">Privacy</a>
            <a href="${site.termsUrl}">Terms</a>
            <a href="${site.deletionUrl}">Delete account</a>
          </nav>
        </footer>
      </body>
    </html>`;
}

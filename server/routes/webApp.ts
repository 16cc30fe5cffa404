import { extname } from 'node:path';

import type { Express } from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';

import { WEB_APP_PATH } from '@contract/addresses';

/** The exporter puts a content hash into these file names. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}\b/;

export function addWebAppRoutes(app: Express, webDirectory: string, publicUrl: string): void {
  const securityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The barcode decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and expo-font create style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", 'blob:', publicUrl.replace(/^http/, 'ws')],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The app closes the checkout pop-up once the payment is settled.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: { includeSubDomains: false },
  });

  const serveFiles = serveCompressed(webDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, path) => {
        response.setHeader(
          'Cache-Control',
          HASHED_FILE_PATTERN.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });

  app.get('/', (_request, response) => response.redirect(`${WEB_APP_PATH}/`));
  app.use(WEB_APP_PATH, securityHeaders, (request, response, next) => {
    // Every screen's path is the one page.
    if (extname(request.path) === '') request.url = '/index.html';
    serveFiles(request, response, next);
  });
}

import compression from "compression";
import express, { type Express, type RequestHandler } from "express";

function setHeaders(headers: Record<string, string>): RequestHandler {
  return (_request, response, next) => {
    response.set(headers);
    next();
  };
}

/** Returns an app that serves the files of `staticDirectory`. Routes added to it are never cached. */
export function createPageApp(staticDirectory: string): Express {
  return express()
    .disable("x-powered-by")
    .disable("etag")
    .use(
      setHeaders({
        // A path can hold a token, and a restricted Google key needs the origin.
        "Referrer-Policy": "strict-origin",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "noindex",
      }),
      compression(),
      express.static(staticDirectory, { index: false, redirect: false }),
      setHeaders({ "Cache-Control": "no-store" }),
    );
}

import { randomBytes } from "node:crypto";

import type { Response } from "express";
import { renderToStaticMarkup } from "react-dom/server";

import { HtmlDocument, type HtmlDocumentProps } from "./HtmlDocument";

type DocumentOptions = Omit<HtmlDocumentProps, "nonce"> & {
  /** Returns the content security policy's directives for what the page may load. */
  listDirectives(nonceSource: string): string[];
};

const COMMON_DIRECTIVES = [
  "default-src 'none'",
  "base-uri 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];

/** Sends an HTML page under a content security policy with a new nonce. */
export function sendDocument(
  response: Response,
  { listDirectives, ...documentProps }: DocumentOptions,
): void {
  const nonce = randomBytes(16).toString("base64");
  const directives = [...COMMON_DIRECTIVES, ...listDirectives(`'nonce-${nonce}'`)];
  const html = renderToStaticMarkup(<HtmlDocument {...documentProps} nonce={nonce} />);
  response.set("Content-Security-Policy", directives.join("; ")).send(`<!doctype html>${html}`);
}

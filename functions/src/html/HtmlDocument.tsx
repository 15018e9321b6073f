import type { ReactNode } from "react";

import { THEME_CSS } from "./themeCss";

export type HtmlDocumentProps = {
  /** The address of the serving function, which must serve `index.js` and `index.css`. */
  functionUrl: string;
  title: string;
  nonce: string;
  body: ReactNode;
};

export function HtmlDocument({ functionUrl, title, nonce, body }: HtmlDocumentProps) {
  return (
    <html lang="en-GB">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        {/* Safari would otherwise turn an MMSI into a call link. */}
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <base href={`${new URL(functionUrl).pathname}/`} />
        <link rel="icon" href={new URL("website/favicon.svg", functionUrl).pathname} />
        <style nonce={nonce}>{THEME_CSS}</style>
        <link rel="stylesheet" href="index.css" nonce={nonce} />
        <script defer src="index.js" nonce={nonce} />
      </head>
      <body>{body}</body>
    </html>
  );
}

import path from "node:path";

import { onRequest } from "firebase-functions/https";

import type { Dependencies } from "../dependencies";
import { createPageApp } from "../html/createPageApp";
import { sendDocument } from "../html/sendDocument";

export function createWebsiteFunctions(dependencies: Dependencies) {
  const app = createPageApp(path.join(dependencies.assetsDirectory, "website"));

  app.get("/", (_request, response) =>
    sendDocument(response, {
      functionUrl: `${dependencies.getFunctionsUrl()}/website`,
      title: "Shoreward",
      body: (
        <div id="root" data-firebase-api-key={dependencies.getFirebaseApiKey()}>
          <noscript>
            <main className="message-page">
              <h1>Shoreward</h1>
              <p>Switch on JavaScript in your browser to sign in.</p>
            </main>
          </noscript>
        </div>
      ),
      listDirectives: (nonceSource) => [
        `script-src ${nonceSource}`,
        `style-src ${nonceSource}`,
        "img-src 'self'",
        `connect-src 'self' ${dependencies.authOrigins.join(" ")}`,
      ],
    }),
  );
  app.use((_request, response) => response.redirect(`${dependencies.getFunctionsUrl()}/website/`));

  return { website: onRequest(app) };
}

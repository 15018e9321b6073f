import "./styles/base.css";
import "./styles/buttons.css";
import "./styles/components.css";
import "./styles/forms.css";
import "./styles/pages.css";

import { createRoot } from "react-dom/client";

import { getElement } from "./getElement";
import { createServerClock } from "./serverClock";
import { ServicesContext } from "./ServicesContext";
import { Website } from "./Website";
import type { AuthService } from "../api/auth/authService";
import { createApiClient } from "../api/client";

export function startWebsite(auth: AuthService): void {
  const clock = createServerClock();
  // The document's base is the `website` function, a sibling of the API's functions.
  const functionsUrl = new URL("..", document.baseURI).href;
  const api = createApiClient({
    functionsUrl,
    httpAdapter: "fetch",
    getIdToken: auth.getIdToken,
    startClockSample: () => clock.setServerTime,
  });

  createRoot(getElement("root")).render(
    <ServicesContext value={{ auth, api, clock, functionsUrl }}>
      <Website />
    </ServicesContext>,
  );
}

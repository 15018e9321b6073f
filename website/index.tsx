import { initializeApp } from "firebase/app";
import { browserSessionPersistence, initializeAuth } from "firebase/auth";

import { getElement } from "./getElement";
import { startWebsite } from "./startWebsite";
import { createAuthService } from "../api/auth/authService";

const app = initializeApp({ apiKey: getElement("root").dataset.firebaseApiKey });

// The device may be borrowed, so the login ends with the tab.
startWebsite(createAuthService(initializeAuth(app, { persistence: browserSessionPersistence })));

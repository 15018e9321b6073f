import { browserSessionPersistence } from "firebase/auth";

import { createAuthService } from "../../api/auth/authService";
import { startWebsite } from "../../website/startWebsite";
import { createEmulatorAuth } from "../emulatorAuth";

startWebsite(createAuthService(createEmulatorAuth(browserSessionPersistence)));

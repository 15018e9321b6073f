import { acceptDisclaimer } from "../../api/account/acceptDisclaimer";
import { saveProfile } from "../../api/account/saveProfile";
import { createAuthService } from "../../api/auth/authService";
import { saveChecklist } from "../../api/checklist/saveChecklist";
import { createApiClient } from "../../api/client";
import { saveContact } from "../../api/contacts/saveContact";
import { saveVessel } from "../../api/vessels/saveVessel";
import { FUNCTIONS_URL } from "../config";
import { createEmulatorAuth } from "../emulatorAuth";
import { type Login, SEED_LOGIN } from "./login";

export type Skipper = Awaited<ReturnType<typeof createSkipper>>;

const CHECKLIST = [
  "Lifejackets for everyone",
  "Forecast and tides checked",
  "VHF radio charged",
  "Fuel, with a reserve",
];

export function createUniqueLogin(): Login {
  return { ...SEED_LOGIN, email: `jo.${crypto.randomUUID().slice(0, 8)}@example.com` };
}

/** Creates a login with no profile, and returns clients that are signed in to it. */
export async function signUp(login: Login, functionsUrl = FUNCTIONS_URL) {
  const auth = createAuthService(createEmulatorAuth());
  await auth.createLogin(login.email, login.password);
  return {
    login,
    auth,
    api: createApiClient({ functionsUrl, httpAdapter: "fetch", getIdToken: auth.getIdToken }),
  };
}

/** Creates a complete account through the API. The numbers are in Ofcom's range for drama. */
export async function createSkipper(login: Login, functionsUrl = FUNCTIONS_URL) {
  const user = await signUp(login, functionsUrl);
  const { api } = user;
  await saveProfile(api, { name: "Jo Marsh", mobile: "+447700900123", assistanceNumber: null });
  await acceptDisclaimer(api);
  await saveVessel(api, {
    id: crypto.randomUUID(),
    name: "Tern",
    type: "sailingBoat",
    lengthM: 7.5,
    hullColour: "White",
    sailNumber: "GBR 4821",
    callSign: "MXAB7",
    mmsi: "235099999",
    beaconHexId: null,
  });
  await saveContact(api, { id: crypto.randomUUID(), name: "Sam Marsh", mobile: "+447700900456" });
  await saveContact(api, { id: crypto.randomUUID(), name: "Priya Nair", mobile: "+447700900789" });
  const account = await saveChecklist(api, {
    items: CHECKLIST.map((text) => ({ id: crypto.randomUUID(), text })),
  });
  return { ...user, account };
}

import { screen, waitFor } from "@testing-library/react-native";
import { getAdapter } from "axios";

import { getAccount } from "../../api/account/getAccount";
import { saveProfile } from "../../api/account/saveProfile";
import { saveContact } from "../../api/contacts/saveContact";
import { getActiveTrip } from "../../api/trips/getActiveTrip";
import { saveVessel } from "../../api/vessels/saveVessel";
import { createUniqueLogin, signUp } from "../../dev/seed/createSkipper";
import {
  buildContactRequest,
  buildVesselRequest,
  PROFILE_REQUEST,
} from "../support/accountRequests";
import {
  fillFields,
  pressInProfile,
  startSailPlan,
  submitRegistration,
} from "../support/accountScreens";
import { pressButton, renderApp, renderSignedInApp } from "../support/renderApp";

async function renderIncompleteAccount() {
  const { api, auth } = await signUp(createUniqueLogin());
  await saveProfile(api, PROFILE_REQUEST);
  await saveVessel(api, buildVesselRequest());
  const app = await renderApp({ auth });
  await screen.findByText("2 of 3 done");
  return { ...app, api };
}

async function confirmDialog({ phone }) {
  await waitFor(() => expect(phone.store.getState().dialog).not.toBeNull());
  phone.store.getState().dialog.submitAnswer(true);
}

describe("registration", () => {
  it("explains that the email address has an account, and keeps the typed text", async () => {
    const { login } = await signUp(createUniqueLogin());
    await renderApp();

    await submitRegistration(login);

    expect(await screen.findByText(/already an account with this email/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Jo Marsh");
  });

  it("saves the typed profile at the next sign-in if saveProfile failed", async () => {
    const login = createUniqueLogin();
    let failingUrl = "saveProfile";
    const app = await renderApp({
      httpAdapter: (config) =>
        config.url === failingUrl
          ? Promise.reject(new Error("Timeout"))
          : getAdapter("fetch")(config),
    });
    await submitRegistration(login);
    await pressButton("Sign out");
    await confirmDialog(app);
    failingUrl = null;

    await fillFields({ Email: login.email, Password: login.password });
    await pressButton("Sign in");

    expect(await screen.findByText("Done · Jo Marsh")).toBeOnTheScreen();
  });

  it("continues on foregrounding once it was completed on the website", async () => {
    const { api, setPhoneState } = await renderIncompleteAccount();
    await setPhoneState({ isInForeground: false });
    await saveContact(api, buildContactRequest());

    await setPhoneState({ isInForeground: true });

    expect(await screen.findByText("Before you set off")).toBeOnTheScreen();
  });

  it("records a disclaimer that was accepted offline once the signal returns", async () => {
    const { api, setPhoneState } = await renderIncompleteAccount();
    await saveContact(api, buildContactRequest());
    await pressButton("Refresh");
    await screen.findByText("Before you set off");
    await setPhoneState({ isConnected: false });
    await pressButton("I understand");
    await screen.findByText("Plan trip");

    await setPhoneState({ isConnected: true });

    await waitFor(async () =>
      expect((await getAccount(api)).profile.disclaimerAcceptedAt).not.toBeNull(),
    );
  });
});

describe("sign-out", () => {
  it("removes the account's data from the phone", async () => {
    const app = await renderSignedInApp();
    await pressInProfile(/^Sign out/);

    await confirmDialog(app);

    await screen.findByText("Create an account");
    await waitFor(async () =>
      expect(await app.services.storage.getAllKeys()).not.toContainEqual(
        expect.stringContaining(app.skipper.account.profile.id),
      ),
    );
  });

  it("is blocked by an active trip", async () => {
    await startSailPlan(await renderSignedInApp());

    await pressInProfile(/^Sign out/);

    expect(await screen.findByText("End your trip first")).toBeOnTheScreen();
  });
});

it("registers a pending trip after an expired login is renewed", async () => {
  const app = await renderSignedInApp();
  await app.setPhoneState({ isConnected: false });
  await startSailPlan(app);
  await app.services.auth.signOut();
  await app.setPhoneState({ isConnected: true });
  await pressInProfile("Sign in again");

  await fillFields({ Password: app.skipper.login.password });
  await pressButton("Sign in");

  await waitFor(async () => expect(await getActiveTrip(app.skipper.api)).not.toBeNull());
});

describe("account deletion", () => {
  async function submitDeletion(app, password) {
    await pressInProfile("Delete account");
    await fillFields({ Password: password });
    await pressButton("Delete my account");
    await confirmDialog(app);
  }

  it("signs out and confirms the deletion", async () => {
    const app = await renderSignedInApp();

    await submitDeletion(app, app.skipper.login.password);

    expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
    expect(app.services.session.store.getState().status).toBe("signedOut");
  });

  it("keeps the account if the password is wrong", async () => {
    const app = await renderSignedInApp();

    await submitDeletion(app, "incorrect");

    expect(await screen.findByText("Couldn’t delete your account")).toBeOnTheScreen();
    expect(await getAccount(app.skipper.api)).toEqual(app.skipper.account);
  });
});

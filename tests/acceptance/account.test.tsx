import { screen } from "@testing-library/react-native";

import { getAccount } from "../../api/account/getAccount";
import { createUniqueLogin } from "../../dev/seed/createSkipper";
import { pressInProfile, startSailPlan, submitRegistration } from "../support/accountScreens";
import { pressButton, renderApp, renderSignedInApp } from "../support/renderApp";

it("check 1: lists the missing vessel and contact after registration", async () => {
  await renderApp();

  await submitRegistration(createUniqueLogin());

  expect(await screen.findByLabelText("Your details, Done · Jo Marsh")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^A vessel, Missing/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^An emergency contact, Missing/)).toBeOnTheScreen();
});

it("check 3: shows the password on one tap of the eye and hides it on the next", async () => {
  await renderApp();
  const passwordInput = await screen.findByLabelText("Password");
  expect(passwordInput).toHaveProp("secureTextEntry", true);

  await pressButton("Show password");
  expect(passwordInput).toHaveProp("secureTextEntry", false);

  await pressButton("Hide password");
  expect(passwordInput).toHaveProp("secureTextEntry", true);
});

it("check 12: blocks deleting the active trip's vessel, with an explanation", async () => {
  const app = await renderSignedInApp();
  await startSailPlan(app);

  await pressInProfile(/^Vessels/, /^Tern/, "Delete vessel");

  expect(await screen.findByText(/This vessel is on your active trip/)).toBeOnTheScreen();
  expect((await getAccount(app.skipper.api)).vessels).toHaveLength(1);
});

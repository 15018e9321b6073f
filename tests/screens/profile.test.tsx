import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getAccount } from "../../api/account/getAccount";
import { fillFields, pressInProfile, startSailPlan } from "../support/accountScreens";
import { pressButton, renderSignedInApp } from "../support/renderApp";

const NEW_CONTACT_FIELDS = { Name: "Lee Chan", "Mobile number": "(07700) 900 321" };

let app;

beforeEach(async () => {
  app = await renderSignedInApp();
});

async function saveChecklistAndListTexts() {
  await pressButton("Save checklist");
  await screen.findByText("Rate the app");
  return (await getAccount(app.skipper.api)).checklist.map(({ text }) => text);
}

it("offers a prepared text to a new contact", async () => {
  await pressInProfile(/^Emergency contacts/, "Add a contact");
  await fillFields(NEW_CONTACT_FIELDS);
  await pressButton("Save contact");

  await pressButton("Text Lee");

  expect(app.listPhoneLog("composer")).toMatchObject([
    { to: "+447700900321", text: expect.stringMatching(/^Hi Lee, it's Jo\..*Call 999/) },
  ]);
});

it("names a contact that was added during a trip in the trip's status", async () => {
  await startSailPlan(app);
  await screen.findByText(/^Sam and Priya get a text/);
  await pressButton(/^Sam and Priya/);
  await pressButton("Add a contact");
  await fillFields(NEW_CONTACT_FIELDS);

  await pressButton("Save contact");

  await pressButton("Not now");
  await pressButton("Back");
  expect(await screen.findByText(/^Sam, Priya and Lee get a text/)).toBeOnTheScreen();
});

it("keeps the typed text when a save fails", async () => {
  await pressInProfile(/^Emergency contacts/, "Add a contact");
  await fillFields(NEW_CONTACT_FIELDS);
  await app.setPhoneState({ isConnected: false });

  await pressButton("Save contact");

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("(07700) 900 321");
});

it("asks before Back discards typed text", async () => {
  await pressInProfile(/^Your details/);
  await fillFields({ "Full name": "Joanna Marsh" });

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

it("blocks deleting the last contact during a trip that the server has not seen", async () => {
  await pressInProfile(/^Emergency contacts/, /^Sam Marsh/, "Delete contact", "Delete", /^Priya/);
  await app.setPhoneState({ isConnected: false });
  await startSailPlan(app);

  await pressButton("Delete contact");

  expect(await screen.findByText(/only emergency contact and a trip/)).toBeOnTheScreen();
});

it("leads back to Complete Registration after the last vessel is deleted", async () => {
  await pressInProfile(/^Vessels/, /^Tern/, "Delete vessel", "Delete");
  await screen.findByText("No vessels");

  await pressButton("Back");

  expect(await screen.findByLabelText(/^A vessel, Missing/)).toBeOnTheScreen();
});

it("opens the beacon register of the skipper's country", async () => {
  await pressInProfile(/^Vessels/, /^Tern/, /^Register your beacon/);

  await waitFor(() =>
    expect(app.listPhoneLog("link")).toMatchObject([{ text: expect.stringContaining("gov.uk") }]),
  );
});

it("moves a checklist item with a screen reader action", async () => {
  await pressInProfile(/^Safety checklist/);
  const [first, second, ...others] = app.skipper.account.checklist.map(({ text }) => text);

  fireEvent(await screen.findByLabelText(first), "accessibilityAction", {
    nativeEvent: { actionName: "moveDown" },
  });

  expect(await saveChecklistAndListTexts()).toEqual([second, first, ...others]);
});

it("saves a checklist item that was typed but not added", async () => {
  await pressInProfile(/^Safety checklist/);

  await fillFields({ "New item": "Kill cord attached" });

  expect((await saveChecklistAndListTexts()).at(-1)).toBe("Kill cord attached");
});

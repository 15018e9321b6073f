import { fillFields } from "./fillFields";
import { pressButton, signIn } from "./previewApp";
import { FUNCTIONS_URL } from "../../dev/config";

export const WEBSITE_URL = `${FUNCTIONS_URL}/website/`;

export async function openSignedInWebsite(page, login) {
  await page.goto(WEBSITE_URL);
  await signIn(page, login);
  await page.getByRole("button", { name: "Sign out" }).waitFor();
}

export async function saveDialog(page, valuesByLabel) {
  await fillFields(page, valuesByLabel);
  await pressButton(page, "Save");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export async function addVesselAndContact(page) {
  await pressButton(page, "Add a vessel");
  await page.getByLabel("Sailing boat").check();
  await saveDialog(page, { Name: "Tern", "Length in metres": "7,5", "Hull colour": "White" });
  await pressButton(page, "Add an emergency contact");
  await saveDialog(page, { Name: "Sam Marsh", "Mobile number": "(07700) 900 456" });
}

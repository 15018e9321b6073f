import { acceptDisclaimer } from "../../api/account/acceptDisclaimer";
import { saveProfile } from "../../api/account/saveProfile";
import { saveChecklist } from "../../api/checklist/saveChecklist";
import { deleteContact } from "../../api/contacts/deleteContact";
import { reorderContacts } from "../../api/contacts/reorderContacts";
import { saveContact } from "../../api/contacts/saveContact";
import { getActiveTrip } from "../../api/trips/getActiveTrip";
import { registerTrip } from "../../api/trips/registerTrip";
import { deleteVessel } from "../../api/vessels/deleteVessel";
import { saveVessel } from "../../api/vessels/saveVessel";
import {
  buildContactRequest,
  buildVesselRequest,
  PROFILE_REQUEST,
} from "../support/accountRequests";
import { startTestServer } from "../support/testServer";
import { buildSailPlanRequest } from "../support/tripRequests";

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createSkipperWithActiveTrip() {
  const skipper = await server.createSkipper();
  await registerTrip(skipper.api, buildSailPlanRequest(skipper, server.clock.now()));
  return skipper;
}

describe("registrationComplete", () => {
  it("becomes true only with a profile, a vessel and a contact", async () => {
    const { api } = await server.signUp();

    const accounts = [
      await saveProfile(api, PROFILE_REQUEST),
      await saveVessel(api, buildVesselRequest()),
      await saveContact(api, buildContactRequest()),
    ];

    expect(accounts.map(({ profile }) => profile.registrationComplete)).toEqual([
      false,
      false,
      true,
    ]);
  });

  it("becomes false when the last vessel is deleted", async () => {
    const { api, account } = await server.createSkipper();

    const { profile } = await deleteVessel(api, account.vessels[0].id);

    expect(profile.registrationComplete).toBe(false);
  });
});

it("keeps the time of the first acceptance of the disclaimer", async () => {
  const { api } = await server.createSkipper();
  const firstAcceptedAt = server.clock.now();
  await server.clock.advanceTime(1000);

  const { profile } = await acceptDisclaimer(api);

  expect(profile.disclaimerAcceptedAt).toBe(firstAcceptedAt);
});

it("refuses a checklist in which two items have the same id", async () => {
  const { api, account } = await server.createSkipper();
  const [item] = account.checklist;

  await expect(saveChecklist(api, { items: [item, item] })).rejects.toMatchObject({
    code: "invalidRequest",
  });
});

describe("vessels", () => {
  it("refuses the 21st", async () => {
    const { api } = await server.createSkipper();
    for (let count = 1; count < 20; count += 1) await saveVessel(api, buildVesselRequest());

    await expect(saveVessel(api, buildVesselRequest())).rejects.toMatchObject({
      code: "vesselLimitReached",
    });
  });

  it("treats a repeated deletion as a success", async () => {
    const { api, account } = await server.createSkipper();
    await deleteVessel(api, account.vessels[0].id);

    const { vessels } = await deleteVessel(api, account.vessels[0].id);

    expect(vessels).toEqual([]);
  });
});

describe("contacts", () => {
  it("refuses the fourth", async () => {
    const { api } = await server.createSkipper();
    await saveContact(api, buildContactRequest());

    const response = saveContact(api, buildContactRequest({ mobile: "+447700900654" }));

    await expect(response).rejects.toMatchObject({ code: "contactLimitReached" });
  });

  it("accepts a repeated save of the third", async () => {
    const { api } = await server.createSkipper();
    const request = buildContactRequest();
    await saveContact(api, request);

    const { contacts } = await saveContact(api, request);

    expect(contacts).toHaveLength(3);
  });

  it.each([
    ["another contact's number", "+447700900456", "duplicateContact"],
    ["the skipper's number", "+447700900123", "invalidRequest"],
    ["a landline", "+442079460018", "invalidRequest"],
  ])("refuses %s", async (_description, mobile, code) => {
    const { api } = await server.createSkipper();

    await expect(saveContact(api, buildContactRequest({ mobile }))).rejects.toMatchObject({ code });
  });

  it("refuses a contact's number as the skipper's own", async () => {
    const { api, account } = await server.createSkipper();

    const response = saveProfile(api, { ...PROFILE_REQUEST, mobile: account.contacts[0].mobile });

    await expect(response).rejects.toMatchObject({ code: "duplicateContact" });
  });

  it("orders the listed contacts first and keeps an unlisted one", async () => {
    const { api, account } = await server.createSkipper();
    const [sam, priya] = account.contacts;

    const { contacts } = await reorderContacts(api, [priya.id]);

    expect(contacts).toEqual([priya, sam]);
  });
});

describe("during a trip", () => {
  it("refuses to delete the trip's vessel", async () => {
    const { api, account } = await createSkipperWithActiveTrip();

    await expect(deleteVessel(api, account.vessels[0].id)).rejects.toMatchObject({
      code: "vesselInUse",
    });
  });

  it("deletes another vessel", async () => {
    const { api, account } = await createSkipperWithActiveTrip();
    const otherVessel = buildVesselRequest();
    await saveVessel(api, otherVessel);

    const { vessels } = await deleteVessel(api, otherVessel.id);

    expect(vessels).toEqual(account.vessels);
  });

  it("refuses to delete the last contact", async () => {
    const { api, account } = await createSkipperWithActiveTrip();
    await deleteContact(api, account.contacts[0].id);

    await expect(deleteContact(api, account.contacts[1].id)).rejects.toMatchObject({
      code: "lastContactInUse",
    });
  });

  it("copies an edited contact to the trip's recipients", async () => {
    const { api, account } = await createSkipperWithActiveTrip();
    const editedContact = { ...account.contacts[0], mobile: "+447700900654" };

    await saveContact(api, editedContact);

    const trip = await getActiveTrip(api);
    expect(trip.recipients).toEqual([editedContact, account.contacts[1]]);
  });

  it("removes a deleted contact from the trip's recipients", async () => {
    const { api, account } = await createSkipperWithActiveTrip();

    await deleteContact(api, account.contacts[0].id);

    const trip = await getActiveTrip(api);
    expect(trip.recipients).toEqual([account.contacts[1]]);
  });
});

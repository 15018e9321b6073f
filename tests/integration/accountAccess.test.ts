import { randomUUID } from "node:crypto";

import { getAccount } from "../../api/account/getAccount";
import { saveContact } from "../../api/contacts/saveContact";
import { saveVessel } from "../../api/vessels/saveVessel";
import { accountSchema } from "../../domain/account/account";
import { createAccountFunctions } from "../../functions/src/account/createAccountFunctions";
import {
  buildContactRequest,
  buildVesselRequest,
  PROFILE_REQUEST,
} from "../support/accountRequests";
import { startTestServer } from "../support/testServer";

const VALID_REQUESTS = [
  ["getAccount", "get", {}],
  ["deleteAccount", "post", {}],
  ["saveProfile", "post", PROFILE_REQUEST],
  ["acceptDisclaimer", "post", {}],
  ["saveVessel", "post", buildVesselRequest()],
  ["deleteVessel", "post", { id: randomUUID() }],
  ["saveContact", "post", buildContactRequest()],
  ["deleteContact", "post", { id: randomUUID() }],
  ["reorderContacts", "post", { ids: [] }],
  ["saveChecklist", "post", { items: [] }],
];

const SERVER_ONLY_FIELDS = {
  userId: "another-user",
  registrationComplete: true,
  disclaimerAcceptedAt: Date.UTC(2027, 0),
  updatedAt: Date.UTC(2027, 0),
  role: "admin",
};

let server, owner, otherUser;

beforeAll(async () => {
  server = await startTestServer();
  [owner, otherUser] = await Promise.all([server.createSkipper(), server.createSkipper()]);
});
afterAll(() => server.close());

it("covers every account function", () => {
  const functionNames = Object.keys(createAccountFunctions(server.dependencies));

  expect(VALID_REQUESTS.map(([name]) => name)).toEqual(functionNames);
});

describe.each(VALID_REQUESTS)("%s", (name, method, request) => {
  it("refuses a request without a token", async () => {
    const response = await fetch(`${server.functionsUrl}/${name}`, { method });

    expect(response.status).toBe(401);
  });

  it.each(Object.entries(SERVER_ONLY_FIELDS))("refuses the field %s", async (field, value) => {
    const response = owner.api[method](name, { ...request, [field]: value }, accountSchema);

    await expect(response).rejects.toMatchObject({
      code: "invalidRequest",
      message: expect.stringContaining(field),
    });
  });
});

describe("with another user's id", () => {
  it.each([
    ["deleteVessel", ({ vessels }) => ({ id: vessels[0].id }), "vesselNotFound"],
    ["deleteContact", ({ contacts }) => ({ id: contacts[0].id }), "contactNotFound"],
    ["reorderContacts", ({ contacts }) => ({ ids: [contacts[1].id] }), "contactNotFound"],
  ])("%s refuses", async (name, buildRequest, code) => {
    const response = otherUser.api.post(name, buildRequest(owner.account), accountSchema);

    await expect(response).rejects.toMatchObject({ code });
  });

  it("saveVessel leaves the owner's account unchanged", async () => {
    await saveVessel(otherUser.api, buildVesselRequest({ id: owner.account.vessels[0].id }));

    expect(await getAccount(owner.api)).toEqual(owner.account);
  });

  it("saveContact leaves the owner's account unchanged", async () => {
    await saveContact(otherUser.api, buildContactRequest({ id: owner.account.contacts[0].id }));

    expect(await getAccount(owner.api)).toEqual(owner.account);
  });
});

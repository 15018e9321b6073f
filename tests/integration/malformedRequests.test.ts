import fc from "fast-check";

import { createFunctions } from "../../functions/src/createFunctions";
import { dumpFirestore } from "../support/dumpFirestore";
import { listEndpointCalls } from "../support/endpointCalls";
import { startTestServer } from "../support/testServer";
import { registerTestTrip } from "../support/testTrip";

const PROPERTY_OPTIONS = { seed: 20270612, numRuns: 300 };
const PUBLIC_FUNCTIONS = ["followerPage", "website", "getHealth"];
/** An invalid report is dropped without failing its request. */
const REPORT_FIELDS = ["position", "finalReport"];

let server, idToken, calls, documentsBefore;

beforeAll(async () => {
  server = await startTestServer();
  const skipper = await server.createSkipper();
  const trip = await registerTestTrip(server, skipper);
  await trip.endTrip();
  idToken = await skipper.auth.getIdToken(false);
  calls = [
    ...listEndpointCalls(skipper, server.clock.now(), trip.id),
    ["post", "deleteAccount", {}],
  ];
  documentsBefore = await dumpFirestore(server.firestore);
});

afterAll(() => server.close());

function sendInput(method, name, input) {
  const headers = { Authorization: `Bearer ${idToken}`, "Content-Type": "application/json" };
  const url = `${server.functionsUrl}/${name}`;
  return method === "get"
    ? fetch(`${url}?${new URLSearchParams(input)}`, { headers })
    : fetch(url, { method, headers, body: JSON.stringify(input) });
}

async function expectRefusedAndNothingStored(arbitraryCall) {
  await fc.assert(
    fc.asyncProperty(arbitraryCall, async (call) => {
      expect((await sendInput(...call)).status).toBe(400);
    }),
    PROPERTY_OPTIONS,
  );
  expect(await dumpFirestore(server.firestore)).toEqual(documentsBefore);
}

it("covers every deployed function", () => {
  const coveredNames = [...calls.map(([, name]) => name), ...PUBLIC_FUNCTIONS, "checkOverdueTrips"];

  expect(coveredNames.sort()).toEqual(Object.keys(createFunctions(server.dependencies)).sort());
});

it("refuses arbitrary JSON", async () => {
  const arbitraryInput = fc.dictionary(
    fc.string({ minLength: 1 }).map((key) => `x${key}`),
    fc.jsonValue(),
    { minKeys: 1 },
  );

  await expectRefusedAndNothingStored(
    fc
      .tuple(fc.constantFrom(...calls), arbitraryInput)
      .map(([[method, name], input]) => [method, name, input]),
  );
});

it("refuses a request in which one field is malformed", async () => {
  const fields = calls.flatMap((call) =>
    Object.keys(call[2])
      .filter((field) => !REPORT_FIELDS.includes(field))
      .map((field) => ({ call, field })),
  );
  const malformedValue = fc.oneof(
    fc.jsonValue().map((unexpected) => ({ unexpected })),
    fc.double({ min: 1e14, max: 1e300, noNaN: true }),
    fc.string().map((text) => text + "x".repeat(400)),
  );

  await expectRefusedAndNothingStored(
    fc.tuple(fc.constantFrom(...fields), malformedValue).map(
      ([
        {
          call: [method, name, input],
          field,
        },
        value,
      ]) => [method, name, { ...input, [field]: value }],
    ),
  );
});

it("answers arbitrary paths of the public pages without a server error", async () => {
  const arbitraryPath = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.string({ size: "xlarge" }),
    fc.constantFrom("%", "%E0%A4%A", "__name__", "__aaaaaaaaaaaaaaaaaa__"),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom("followerPage", "website"),
      arbitraryPath,
      fc.constantFrom("", "/updates?cursor=x"),
      async (name, path, suffix) => {
        const response = await fetch(`${server.functionsUrl}/${name}/${path}${suffix}`);
        expect(response.status).toBeLessThan(500);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it("refuses a body over 256 KB and names the limit", async () => {
  const response = await sendInput("post", "saveProfile", { name: "x".repeat(256 * 1024) });

  expect(response.status).toBe(413);
  expect((await response.json()).error.message).toMatch(/the maximum is 262144$/);
});

import { randomUUID } from "node:crypto";

import { createContactFormSchema, toContactFormValues } from "./contactForm";

const SAM = { id: randomUUID(), name: "Sam Marsh", mobile: "+447700900456" };
const schema = createContactFormSchema("GB", {
  profile: { mobile: "+447700900123" },
  contacts: [SAM],
});

it.each([
  ["the skipper's own number", "07700 900123", /your own number/],
  ["another contact's number", "07700 900456", /Sam Marsh already has/],
  ["a landline", "020 7946 0018", /landline/],
])("rejects %s", (_description, mobile, expectedMessage) => {
  const { error } = schema.safeParse({ id: randomUUID(), name: "Lee", mobile });

  expect(error.issues).toMatchObject([
    { path: ["mobile"], message: expect.stringMatching(expectedMessage) },
  ]);
});

it("accepts an existing contact unchanged", () => {
  expect(schema.parse(toContactFormValues(SAM, randomUUID()))).toEqual(SAM);
});

import { createProfileFormSchema } from "./profileForm";

it.each([
  ["020 7946 0018", "+442079460018"],
  [" ", null],
])("reads the assistance number %j as %j", (assistanceNumber, expected) => {
  const values = { name: "Jo", mobile: "07700 900123", assistanceNumber };

  expect(createProfileFormSchema("GB").parse(values).assistanceNumber).toBe(expected);
});

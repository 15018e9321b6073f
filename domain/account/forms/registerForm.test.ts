import { createRegisterFormSchema } from "./registerForm";

const schema = createRegisterFormSchema("GB");
const VALUES = {
  name: "Jo",
  mobile: "07700 900123",
  email: "jo@example.com",
  password: "12345678",
};

it("trims and lower-cases the email address", () => {
  expect(schema.parse({ ...VALUES, email: "Jo@Example.com " }).email).toBe("jo@example.com");
});

it("keeps the spaces in a password", () => {
  expect(schema.parse({ ...VALUES, password: " 123456 " }).password).toBe(" 123456 ");
});

it("rejects a password of 7 characters", () => {
  expect(schema.safeParse({ ...VALUES, password: "1234567" }).success).toBe(false);
});

it.each(["李", "Siân O’Neill-Åberg", "علی\u200Cرضا"])("keeps the name %s as typed", (name) => {
  expect(schema.parse({ ...VALUES, name }).name).toBe(name);
});

it("rejects a name of only invisible characters", () => {
  expect(schema.safeParse({ ...VALUES, name: "\u200B \u200D" }).success).toBe(false);
});

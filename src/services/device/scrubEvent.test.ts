import { scrubEvent } from "./scrubEvent";

it.each([
  ["decimal degrees", "50.76123, -1.30456", /50\.7|1\.30/],
  ["degrees and minutes", "50°45.540′N 001°13.080′W", /45\.5|13\.0/],
  ["a query with a position", "https://f.test/getNearby?category=ports&lat=50&lon=-1", /lat=|lon=/],
  ["a share token", "https://f.test/followerPage/q3Zk_9fLx0Ab-cDeFgHiJw", /q3Zk/],
  [
    "an ID token",
    `Bearer ${["eyJhbGciOiJSUzI1NiIsImtpZCI6", "eyJpc3MiOiJodHRwczovL3NlY3Vy"].join(".")}`,
    /eyJ/,
  ],
  ["an E.164 number", "+447700900123", /7700/],
  ["a typed phone number", "(07700) 900 123", /7700|900/],
  ["an e-mail address", "jo@example.com", /jo@/],
])("removes %s from every part of an event", (_description, text, sensitivePattern) => {
  const event = {
    message: text,
    exception: { values: [{ type: "Error", value: `Failed for ${text}` }] },
    breadcrumbs: [
      { category: "console", message: text, data: { arguments: [text] } },
      { category: "xhr", data: { url: text, method: "GET" } },
    ],
    extra: { __serialized__: { text } },
    request: { url: text },
    user: { username: text },
  };

  expect(JSON.stringify(scrubEvent(event))).not.toMatch(sensitivePattern);
});

it("keeps an error's message and stack trace", () => {
  const exception = {
    type: "TypeError",
    value: "undefined is not a function",
    stacktrace: { frames: [{ lineno: 1 }] },
  };

  expect(scrubEvent({ exception: { values: [exception] } }).exception.values).toEqual([exception]);
});

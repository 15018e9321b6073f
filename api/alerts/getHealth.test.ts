import { getHealth } from "./getHealth";

const FUNCTIONS_URL = "https://functions.test";
const serverTime = Date.parse("2027-06-12T10:00:00Z");

it.each([
  ["healthy", 200, { serverTime, data: { status: "healthy" } }],
  ["delayed", 503, { serverTime, error: { code: "alertsDelayed", message: "" } }],
  ["unknown", 500, { serverTime, error: { code: "internal", message: "" } }],
  ["unknown", 200, "<html>Marina Wi-Fi</html>"],
  ["unknown", 503, "<html>Proxy error</html>"],
])("returns %s for status %i with body %j", async (expectedHealth, status, data) => {
  const health = await getHealth(FUNCTIONS_URL, async () => ({ status, data }));

  expect(health).toBe(expectedHealth);
});

it("returns unknown when the request fails", async () => {
  const health = await getHealth(FUNCTIONS_URL, () => Promise.reject(new Error("Network Error")));

  expect(health).toBe("unknown");
});

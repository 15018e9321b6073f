import { createAlertFunctions } from "./createAlertFunctions";

it("deploys the overdue check to run each minute with the gateway's secrets", () => {
  const { checkOverdueTrips } = createAlertFunctions({ smsGatewaySecretNames: ["SMTP_URL"] });

  expect(checkOverdueTrips.__endpoint).toMatchObject({
    scheduleTrigger: { schedule: "* * * * *" },
    secretEnvironmentVariables: [{ key: "SMTP_URL" }],
  });
});

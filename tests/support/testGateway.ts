/** The contacts of `createSkipper`. */
export const SAM_MOBILE = "+447700900456";
export const PRIYA_MOBILE = "+447700900789";

const PHRASES_BY_KIND = { overdue: "is overdue", newEta: "is now due", ended: "has ended" };

/** Returns the kinds of the texts that the gateway has accepted for `mobile`, in order. */
export function listTextKinds(gateway, mobile) {
  return gateway.texts
    .filter(({ to }) => to === mobile)
    .map(({ text }) =>
      Object.keys(PHRASES_BY_KIND).find((kind) => text.includes(PHRASES_BY_KIND[kind])),
    );
}

export function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/** Makes the gateway answer each text with a temporary failure, until `resume` is called. */
export function refuseTexts(gateway) {
  gateway.beforeAccept = () => Promise.reject(createSmtpError(451, "Try again later"));
  return { resume: () => (gateway.beforeAccept = async () => {}) };
}

/** Keeps each send in progress until `release` is called. `firstSend` resolves when one starts. */
export function blockTexts(gateway) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const firstSend = new Promise((resolve) => {
    gateway.beforeAccept = () => {
      resolve();
      return released;
    };
  });
  return { firstSend, release };
}

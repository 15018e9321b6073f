import type { Services } from "../types";

/**
 * Push without a vendor. The server stores each message on its trip and the tracker receives it in
 * its next response, so the device has no address to register and no message arrives unrequested.
 */
export const push: Services["push"] = {
  register: () => Promise.resolve("sync"),
  onMessage: () => () => {},
};

import * as z from "zod";

import { MINUTE_MS } from "../../domain/units";
import type { ApiClient } from "../client";

/** Deletes the login and all of its data. A long trip history can outlast the default timeout. */
export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.post("deleteAccount", {}, z.object({}), { timeoutMs: MINUTE_MS });
}

import { create } from "axios";

import { FUNCTIONS_URL } from "./config";
import type { LogEntry } from "./logEntry";

const http = create({ baseURL: `${FUNCTIONS_URL}/simulator`, adapter: "fetch" });

export async function getServerState(): Promise<{ offsetMs: number; log: LogEntry[] }> {
  const response = await http.get("state");
  return response.data;
}

export async function setServerClockOffset(offsetMs: number): Promise<void> {
  await http.post("clock", {}, { params: { offsetMs } });
}

export async function runOverdueCheck(): Promise<void> {
  await http.post("overdueCheck", {});
}

import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { LogEntry } from "../../logEntry";
import type { Simulator } from "../../simulator";

type Props = { simulator: Simulator };

const POLL_PERIOD_MS = 2000;
const MAX_TEXT_LENGTH = 600;

export function EventLog({ simulator }: Props) {
  const phoneLog = useStore(simulator.phone.store, (state) => state.log);
  const [serverLog, setServerLog] = useState<LogEntry[]>([]);

  useEffect(() => {
    const timer = setInterval(
      () => simulator.readServerLog().then(setServerLog, console.warn),
      POLL_PERIOD_MS,
    );
    return () => clearInterval(timer);
  }, [simulator]);

  return (
    <section>
      <h2>Texts, pushes and calls</h2>
      <ol>
        {[...phoneLog, ...serverLog]
          .sort((a, b) => b.loggedAt - a.loggedAt)
          .map(({ kind, to, text }, index) => {
            const url = /http:\/\/127\S+/.exec(text)?.[0];
            return (
              <li key={index}>
                <b>
                  {kind} · {to}
                </b>{" "}
                {text.slice(0, MAX_TEXT_LENGTH)}{" "}
                {url && (
                  <a href={url} target="_blank">
                    Open link
                  </a>
                )}
              </li>
            );
          })}
      </ol>
    </section>
  );
}

import { alertCircle } from "ionicons/icons";

import { Brand } from "./Brand";
import { Icon } from "./Icon";
import { Illustration } from "./Illustration";
import { Notice } from "./Notice";
import type { PageMessage } from "../pageMessages";

type Props = { message: PageMessage };

export function MessageContent({ message }: Props) {
  return (
    <main className="message-page">
      <Brand />
      <Illustration name={message.illustration} />
      <h1 tabIndex={-1}>{message.title}</h1>
      <p className="muted">{message.text}</p>
      {message.isOutcomeUnknown ? (
        <Notice
          tone="warning"
          icon={<Icon source={alertCircle} />}
          title="This does not mean the boat is back"
        >
          If you had an overdue text or you’re worried, ring the skipper. If there’s no answer, call
          the emergency number and ask for the Coastguard.
        </Notice>
      ) : (
        <p className="secondary muted">
          If you called the Coastguard about it, please let them know.
        </p>
      )}
    </main>
  );
}

import { createContext, use } from "react";

import type { LiveTexts } from "../../../../domain/follower/liveTexts";

/** Without a provider, each LiveText is left empty for the browser to fill. */
export const LiveTextsContext = createContext<LiveTexts | null>(null);

type Props = { name: keyof LiveTexts };

/** Text that the browser script keeps up to date without new markup. */
export function LiveText({ name }: Props) {
  return <span data-live={name}>{use(LiveTextsContext)?.[name]}</span>;
}

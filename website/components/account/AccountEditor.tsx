import { ContactDialog } from "./ContactDialog";
import { ProfileDialog } from "./ProfileDialog";
import { VesselDialog } from "./VesselDialog";
import type { Account, Contact } from "../../../domain/account/account";
import { getAccountCountry } from "../../../domain/account/accountRules";
import type { Vessel } from "../../../domain/account/vessel";

/** Without its record, a vessel or contact target adds a new one. */
export type EditorTarget =
  | { kind: "profile" }
  | { kind: "vessel"; vessel?: Vessel }
  | { kind: "contact"; contact?: Contact };

type Props = { account: Account; target: EditorTarget; onClose(): void };

export function AccountEditor({ account, target, onClose }: Props) {
  const browserCountry = new Intl.Locale(navigator.language).maximize().region ?? "GB";
  const common = { country: getAccountCountry(account, browserCountry), onClose };

  switch (target.kind) {
    case "profile":
      return <ProfileDialog profile={account.profile} {...common} />;
    case "vessel":
      return <VesselDialog vessel={target.vessel} {...common} />;
    case "contact":
      return <ContactDialog account={account} contact={target.contact} {...common} />;
  }
}

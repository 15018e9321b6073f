import { useNavigation } from "@react-navigation/native";

import { ProfileCard } from "./ProfileCard";
import type { Account } from "../../../domain/account/account";
import { formatCount, formatFirstNames } from "../../../domain/format/words";
import { formatPhoneNumber } from "../../../domain/input/formatPhoneNumber";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

type Props = { account: Account };

export function AccountLinks({ account: { profile, vessels, contacts, checklist } }: Props) {
  const navigation = useNavigation();
  const handleOpenDetails = () => navigation.navigate("ProfileDetails");

  return (
    <>
      {profile && <ProfileCard profile={profile} onPress={handleOpenDetails} />}
      <ListCard>
        <ListRow
          icon="boat"
          title="Vessels"
          subtitle={vessels.length === 1 ? vessels[0]?.name : formatCount(vessels.length, "vessel")}
          onPress={() => navigation.navigate("Vessels")}
        />
        <ListRow
          icon="people"
          title="Emergency contacts"
          subtitle={formatFirstNames(contacts) || "None yet"}
          onPress={() => navigation.navigate("Contacts")}
        />
        <ListRow
          icon="checkbox"
          title="Safety checklist"
          subtitle={checklist.length > 0 ? formatCount(checklist.length, "item") : "No items yet"}
          onPress={() => navigation.navigate("ChecklistEditor")}
        />
        <ListRow
          icon="call"
          title="Assistance number"
          subtitle={
            profile?.assistanceNumber ? formatPhoneNumber(profile.assistanceNumber) : "Not set"
          }
          onPress={handleOpenDetails}
        />
      </ListCard>
    </>
  );
}

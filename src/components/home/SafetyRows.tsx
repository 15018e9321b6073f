import { useNavigation } from "@react-navigation/native";

import { formatFirstNames } from "../../../domain/format/words";
import { useAccount } from "../../hooks/account/useAccount";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

export function SafetyRows() {
  const navigation = useNavigation();
  const { contacts } = useAccount();

  return (
    <ListCard>
      <ListRow
        icon="radio"
        title="Radio call"
        subtitle="Your Mayday, ready to read out"
        onPress={() => navigation.navigate("RadioCall")}
      />
      {contacts.length > 0 && (
        <ListRow
          icon="people"
          title={formatFirstNames(contacts)}
          subtitle={contacts.length === 1 ? "Your emergency contact" : "Your emergency contacts"}
          onPress={() => navigation.navigate("Contacts")}
        />
      )}
    </ListCard>
  );
}

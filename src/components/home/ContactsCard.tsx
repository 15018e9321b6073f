import { useNavigation } from "@react-navigation/native";

import { formatFirstNames } from "../../../domain/format/words";
import { useAccount } from "../../hooks/account/useAccount";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

export function ContactsCard() {
  const navigation = useNavigation();
  const { contacts } = useAccount();
  if (contacts.length === 0) return null;

  return (
    <ListCard>
      <ListRow
        icon="people"
        title={formatFirstNames(contacts)}
        subtitle={contacts.length === 1 ? "Your emergency contact" : "Your emergency contacts"}
        onPress={() => navigation.navigate("Contacts")}
      />
    </ListCard>
  );
}

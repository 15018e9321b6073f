import { describeErrorCode } from "../../../api/describeError";
import { LIMITS } from "../../../domain/limits";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { ContactList } from "../../components/profile/ContactList";
import { useAccount } from "../../hooks/account/useAccount";
import type { ScreenProps } from "../../navigation/types";

export function ContactsScreen({ navigation }: ScreenProps<"Contacts">) {
  const { contacts } = useAccount();

  return (
    <Screen
      header={<ScreenHeader title="Emergency contacts" />}
      footer={
        contacts.length < LIMITS.contacts ? (
          <Button
            icon="add"
            label="Add a contact"
            onPress={() => navigation.navigate("ContactEdit", {})}
          />
        ) : (
          <Notice
            tone="primary"
            title="Your list is full"
            message={describeErrorCode("contactLimitReached")}
          />
        )
      }
    >
      {contacts.length === 0 ? (
        <EmptyState
          illustration="lighthouse"
          title="No emergency contacts"
          message="Add someone who stays ashore before you start a trip."
        />
      ) : (
        <ContactList contacts={contacts} />
      )}
    </Screen>
  );
}

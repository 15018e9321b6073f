import { useNavigation } from "@react-navigation/native";

import { reorderContacts } from "../../../api/contacts/reorderContacts";
import type { Contact } from "../../../domain/account/account";
import { moveItem } from "../../../domain/account/moveItem";
import { formatPhoneNumber } from "../../../domain/input/formatPhoneNumber";
import { GRACE_PERIOD_MS } from "../../../domain/trip/eta";
import { MINUTE_MS } from "../../../domain/units";
import { useAccountMutation } from "../../hooks/account/useAccountMutation";
import { AppText } from "../common/AppText";
import { ErrorNotice } from "../common/ErrorNotice";
import { IconButton } from "../common/IconButton";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

type Props = { contacts: Contact[] };

export function ContactList({ contacts }: Props) {
  const navigation = useNavigation();
  const reorder = useAccountMutation(reorderContacts);
  const contactIds = contacts.map(({ id }) => id);

  return (
    <>
      <AppText color="textMuted">
        Everyone here gets a text if a planned trip hasn’t ended {GRACE_PERIOD_MS / MINUTE_MS}{" "}
        minutes after its ETA. Choose people who stay ashore. Tap a name to change it.
      </AppText>
      <ListCard>
        {contacts.map(({ id, name, mobile }, index) => (
          <ListRow
            key={id}
            icon="person"
            title={name}
            subtitle={formatPhoneNumber(mobile)}
            onPress={() => navigation.navigate("ContactEdit", { contactId: id })}
            trailing={
              contacts.length > 1 && (
                <IconButton
                  variant="plain"
                  color="primary"
                  icon={index === 0 ? "arrow-down" : "arrow-up"}
                  label={`Move ${name} ${index === 0 ? "down" : "up"}`}
                  isDisabled={reorder.isPending}
                  onPress={() => reorder.mutate(moveItem(contactIds, id, index === 0 ? 1 : -1))}
                />
              )
            }
          />
        ))}
      </ListCard>
      <ErrorNotice title="Couldn’t change the order" error={reorder.error} />
    </>
  );
}

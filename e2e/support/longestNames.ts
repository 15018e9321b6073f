import { saveProfile } from "../../api/account/saveProfile";
import { saveContact } from "../../api/contacts/saveContact";
import { saveVessel } from "../../api/vessels/saveVessel";

export const LONGEST_NAME = "Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley-Smythe";

/** Renames the skipper and their vessel, and adds a third contact, who is in France. */
export async function saveLongestNames({ api, account }) {
  const { updatedAt, ...vessel } = account.vessels[0];
  await saveProfile(api, { name: LONGEST_NAME, mobile: "+447700900123", assistanceNumber: null });
  await saveVessel(api, { ...vessel, name: "Wandering Albatross of Lymington Town IV" });
  await saveContact(api, { id: crypto.randomUUID(), name: LONGEST_NAME, mobile: "+33639981234" });
}

import { Section } from "./Section";
import { getBeaconRegisterUrl } from "../../../domain/country";
import { useAccountCountry } from "../../hooks/account/useAccountCountry";
import { useOpenLink } from "../../hooks/common/useOpenLink";
import type { VesselForm } from "../../hooks/profile/useVesselEditor";
import { FormTextField } from "../common/FormTextField";
import { getDoneKeyProps, getNextKeyProps } from "../common/inputProps";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

type Props = { form: VesselForm; onSubmit(): void };

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
} as const;

export function VesselIdentifierFields({ form: { control, setFocus }, onSubmit }: Props) {
  const country = useAccountCountry();
  const openLink = useOpenLink();

  return (
    <Section
      title="Identification"
      description="All optional. If you’re overdue, your contacts can pass these to the rescue services."
    >
      <FormTextField
        control={control}
        name="sailNumber"
        label="Sail number"
        {...IDENTIFIER_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("callSign"))}
      />
      <FormTextField
        control={control}
        name="callSign"
        label="Call sign"
        {...IDENTIFIER_INPUT_PROPS}
        {...getNextKeyProps(() => setFocus("mmsi"))}
      />
      <FormTextField
        control={control}
        name="mmsi"
        label="MMSI"
        hint="The 9-digit number on your radio licence."
        inputMode="numeric"
        {...getNextKeyProps(() => setFocus("beaconHexId"))}
      />
      <FormTextField
        control={control}
        name="beaconHexId"
        label="Beacon ID"
        hint="The 15-character hex ID on your EPIRB or PLB."
        {...IDENTIFIER_INPUT_PROPS}
        {...getDoneKeyProps(onSubmit)}
      />
      <ListCard>
        <ListRow
          icon="radio"
          title="Register your beacon"
          subtitle="Opens the official beacon register"
          onPress={() => openLink(getBeaconRegisterUrl(country))}
        />
      </ListCard>
    </Section>
  );
}

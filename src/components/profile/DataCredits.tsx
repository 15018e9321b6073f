import { Section } from "./Section";
import { useOpenLink } from "../../hooks/common/useOpenLink";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

const CREDITS = [
  {
    title: "Google Maps",
    subtitle: "Map data © Google",
    url: "https://www.google.com/help/terms_maps/",
  },
  {
    title: "OpenStreetMap",
    subtitle: "© OpenStreetMap contributors, under the Open Database Licence (ODbL)",
    url: "https://www.openstreetmap.org/copyright",
  },
  {
    title: "World Port Index",
    subtitle: "US National Geospatial-Intelligence Agency (NGA), public domain",
    url: "https://msi.nga.mil/Publications/WPI",
  },
  {
    title: "Maritime and Coastguard Agency",
    subtitle: "Contains public sector information licensed under the Open Government Licence v3.0",
    url: "https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/",
  },
  {
    title: "Wikipedia",
    subtitle: "Lifeboat station positions checked against the work of Wikipedia contributors",
    url: "https://en.wikipedia.org/wiki/Wikipedia:Copyrights",
  },
  {
    title: "country-coder",
    subtitle: "Borders for emergency numbers © country-coder contributors, ISC licence",
    url: "https://github.com/rapideditor/country-coder/blob/main/LICENSE.md",
  },
];

export function DataCredits() {
  const openLink = useOpenLink();
  return (
    <Section
      title="Data credits"
      description="Maps and Nearby are not for navigation, and may be incomplete or out of date."
    >
      <ListCard>
        {CREDITS.map(({ title, subtitle, url }) => (
          <ListRow key={url} title={title} subtitle={subtitle} onPress={() => openLink(url)} />
        ))}
      </ListCard>
    </Section>
  );
}

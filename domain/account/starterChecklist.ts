export const STARTER_CHECKLIST = [
  "Lifejackets on everyone",
  "Forecast and tides checked",
  "VHF radio or beacon charged",
  "Phone charged and in a waterproof case",
  "Fuel, with a third in reserve",
  "Anchor and line",
  "Flares in date",
  "First aid kit, water and warm layers",
];

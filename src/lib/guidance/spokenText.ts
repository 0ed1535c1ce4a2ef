const STATE_NAMES: Record<string, string> = {
  AK: 'Alaska',
  AL: 'Alabama',
  AR: 'Arkansas',
  AZ: 'Arizona',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DC: 'D C',
  DE: 'Delaware',
  FL: 'Florida',
  GA: 'Georgia',
  HI: 'Hawaii',
  IA: 'Iowa',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  MA: 'Massachusetts',
  MD: 'Maryland',
  ME: 'Maine',
  MI: 'Michigan',
  MN: 'Minnesota',
  MO: 'Missouri',
  MS: 'Mississippi',
  MT: 'Montana',
  NC: 'North Carolina',
  ND: 'North Dakota',
  NE: 'Nebraska',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NV: 'Nevada',
  NY: 'New York',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VA: 'Virginia',
  VT: 'Vermont',
  WA: 'Washington',
  WI: 'Wisconsin',
  WV: 'West Virginia',
  WY: 'Wyoming',
};

const NETWORK_NAMES: Record<string, string> = {
  ...STATE_NAMES,
  I: 'Interstate',
  US: 'U S',
  SR: 'State Route',
  SH: 'State Highway',
  CR: 'County Road',
  FR: 'Forest Road',
  FS: 'Forest Road',
  FM: 'Farm to Market Road',
};

/** A network, a number and an optional suffix. "NE 8th Street" does not match. */
const ROUTE_NUMBER_PATTERN = /\b([A-Z]{1,2})[ -](\d{1,4})([A-Z]?)\b/g;

/** Rewrites route numbers for a speech engine: "AZ 89A" becomes "Arizona 89 A". */
export function expandRouteNumbers(text: string): string {
  return text
    .replace(ROUTE_NUMBER_PATTERN, (match, network: string, number: string, suffix: string) => {
      const networkName = NETWORK_NAMES[network];
      return networkName ? `${networkName} ${number} ${suffix}`.trim() : match;
    })
    .replace(/(\D)\/|\/(?=\D)/g, (_match, before: string | undefined) => `${before ?? ''}, `);
}

/**
 * The occasions on which several endorsements are issued together, in the picker's order.
 *
 * - codes: the built-in wordings, in signing order; null where they depend on the certificate or rating.
 * - icon: an Ionicons name.
 */
export const BUNDLES = [
  {
    id: "firstSolo",
    title: "First solo",
    icon: "airplane-outline",
    codes: ["preSoloKnowledge", "preSoloFlightTraining", "soloInitial"],
  },
  { id: "soloRenewal", title: "Solo renewal", icon: "refresh-outline", codes: ["soloRenewal"] },
  {
    id: "crossCountry",
    title: "Cross-country",
    icon: "map-outline",
    codes: ["soloCrossCountryTraining", "soloCrossCountryFlight"],
  },
  { id: "knowledgeTest", title: "Knowledge test", icon: "school-outline", codes: null },
  { id: "checkride", title: "Checkride", icon: "ribbon-outline", codes: null },
  { id: "retest", title: "Retest", icon: "repeat-outline", codes: ["retest"] },
];

export const BUNDLES_BY_ID = Object.fromEntries(BUNDLES.map((bundle) => [bundle.id, bundle]));

/** A.3, A.4 and A.9: the only wordings that a bundle omits, when one is on file for the same make and model. */
export const ONCE_PER_AIRCRAFT_CODES = ["preSoloKnowledge", "preSoloFlightTraining", "soloCrossCountryTraining"];

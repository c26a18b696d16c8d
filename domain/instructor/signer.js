import { formatLogbookDate } from "../dates";

const CERT_EXPIRY_PREFIXES = { recentExperience: "RE", expiration: "Exp." };

/** Returns the last day on which signer may endorse, or null when the certificate carries no date. */
export function getSignerEndDate(signer) {
  return signer.certExpiryKind === "none" ? null : signer.certExpiry;
}

export function hasSignerLapsed(signer, date) {
  const endDate = getSignerEndDate(signer);
  return Boolean(endDate) && endDate < date;
}

/** Example: "RE 08-31-2028". Returns "" when the certificate carries no date. */
function formatCertExpiry(signer) {
  const endDate = getSignerEndDate(signer);
  return endDate ? `${CERT_EXPIRY_PREFIXES[signer.certExpiryKind]} ${formatLogbookDate(endDate)}` : "";
}

/** Example: "1234567CFI RE 08-31-2028". signer is the instructor record or an endorsement's signer. */
export function formatCertificate(signer) {
  return [signer.certNumber, formatCertExpiry(signer)].filter(Boolean).join(" ");
}

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** Matches the code styles of AppError and Firebase ("auth/invalid-credential"), Expo ("ERR_...") and POSIX. */
const ERROR_CODE_PATTERN = /^([a-z]+([/-][a-z0-9]+)*|E[A-Z0-9_]+)$/;
const ERROR_NAME_PATTERN = /^[A-Za-z]*Error$/;

function getErrorCode(error) {
  if (typeof error?.code === "string" && ERROR_CODE_PATTERN.test(error.code)) return error.code;
  return ERROR_NAME_PATTERN.test(error?.name) ? error.name : "unknown";
}

function formatDetail(name, value) {
  if (name === "error") return `error=${getErrorCode(value)}`;
  const isSafe = typeof value === "number" || typeof value === "boolean" || UUID_PATTERN.test(value);
  return `${name}=${isSafe ? value : "[omitted]"}`;
}

/**
 * Returns one line of the debug log. It holds no personal data by construction: ESLint requires message to be a
 * literal, and details keeps only numbers, booleans, UUIDs and the code of details.error.
 */
export function formatLogEntry({ at, level, message, details = {} }) {
  const formattedDetails = Object.entries(details).map(([name, value]) => formatDetail(name, value));
  return [at.toISOString(), level.toUpperCase(), message, ...formattedDetails].join(" ");
}

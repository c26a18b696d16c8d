/** Example: "Maya Okafor". */
export function getDisplayName({ firstName, lastName }) {
  return [firstName, lastName].filter(Boolean).join(" ");
}

/** Example: "Maya Adaeze Okafor". Endorsements and PDFs use this form. */
export function getFullName({ firstName, middleName, lastName }) {
  return [firstName, middleName, lastName].filter(Boolean).join(" ");
}

/** Example: "AC" for Ana de la Cruz. A name contributes its first uppercase letter, or else its first letter. */
export function getInitials({ firstName, lastName }) {
  return getInitial(firstName) + getInitial(lastName);
}

function getInitial(name) {
  const [letter = ""] = name.match(/\p{Lu}/u) ?? name.match(/\p{L}/u) ?? [];
  return letter.toUpperCase();
}

type OptionalText = string | false | null | undefined;

export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join('\u00A0· ');
}

/** Joins the parts of a row into the one phrase that a screen reader announces. */
export function joinPhrase(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

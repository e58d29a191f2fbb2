/** Joins the non-empty `parts` of a row's secondary line. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

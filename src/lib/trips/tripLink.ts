export function getTripLink(tripId: string): string {
  return `rigway://trips/${tripId}`;
}

/** The planner's address as a person types it. The API serves it. */
export function formatPlannerAddress(apiBaseUrl: string): string {
  return `${apiBaseUrl.replace(/^https?:\/\//, '')}/planner`;
}

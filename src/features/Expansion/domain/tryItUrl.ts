/** Carries no text: any app can open it, and the system logs URLs. */
export const TRY_IT_URL = "longhand://try-it";

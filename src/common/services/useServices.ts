import { createContext, use } from "react";

/**
 * `app/createServices.ts` fills this in by declaration merging, so that screens
 * get typed services without importing the composition module.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Services {}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices requires a ServicesContext provider");
  return services;
}

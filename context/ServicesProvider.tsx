import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { Services } from "@/lib/services/types";
import { createRepositories, type Repositories } from "@/lib/storage/createRepositories";

type ServicesContextValue = { services: Services; repositories: Repositories };

const ServicesContext = createContext<ServicesContextValue | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const value = useMemo(
    () => ({ services, repositories: createRepositories(services) }),
    [services],
  );
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

function useServicesContext(): ServicesContextValue {
  const value = use(ServicesContext);
  if (!value) throw new Error("no ServicesProvider above this component");
  return value;
}

export function useServices(): Services {
  return useServicesContext().services;
}

export function useRepositories(): Repositories {
  return useServicesContext().repositories;
}

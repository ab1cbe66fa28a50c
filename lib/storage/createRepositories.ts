import type { Services } from "@/lib/services/types";

import { createPatternRepository, type PatternRepository } from "./patternRepository";

export type Repositories = {
  patterns: PatternRepository;
};

export function createRepositories(services: Services): Repositories {
  return {
    patterns: createPatternRepository(services),
  };
}

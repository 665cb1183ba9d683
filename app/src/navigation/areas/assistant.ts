import type { AreaDefinition } from '../area-definition';

export const assistantArea: AreaDefinition = { screens: {} };

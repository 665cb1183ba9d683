import type { AreaDefinition } from '../area-definition';

export const analyticsArea: AreaDefinition = { screens: {} };

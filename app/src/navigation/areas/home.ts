import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/home/MoreScreen';
import type { AreaDefinition } from '../area-definition';

export const homeArea: AreaDefinition = {
  screens: {
    Home: { component: HomeScreen, path: 'home' },
    More: { component: MoreScreen, path: 'more', allowsLeaver: true },
  },
};

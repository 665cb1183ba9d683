import { mergeConfig } from 'vite';
import consoleConfig from '../../admin/vite.config.mjs';

export default mergeConfig(consoleConfig, {
  root: import.meta.dirname,
  base: '/console/',
});

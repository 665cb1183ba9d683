import { mergeConfig } from 'vite';
import consoleConfig from '../../admin/vite.config.mts';
import { CONSOLE_PATH } from '../gateway-contract.ts';

export default mergeConfig(consoleConfig, {
  root: import.meta.dirname,
  base: CONSOLE_PATH,
});

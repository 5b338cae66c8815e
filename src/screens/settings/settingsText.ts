import {version} from '../../../package.json';
import type {AppearanceMode} from '../../domain/settings';

export const VERSION_TEXT = `Version ${version}`;

export const INDEPENDENCE_TEXT =
  'Talakita is an independent tool and is not affiliated with any e-wallet provider.';

export const APPEARANCE_LABELS: Record<AppearanceMode, string> = {
  SYSTEM: 'Same as phone',
  LIGHT: 'Light',
  DARK: 'Dark',
};

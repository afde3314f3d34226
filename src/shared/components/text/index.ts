export { AppText, MAX_FONT_SCALE } from './AppText';
export { Icon } from './Icon';
export type { IconName } from './glyphs';

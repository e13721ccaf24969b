export type { Colors } from './colors';
export { fontFamilies } from './fonts';
export { makeStyles } from './makeStyles';
export type { TextTone, Theme, Tone } from './themes';
export { durations, radii, shadows, sizes, spacing } from './tokens';
export { MAX_FONT_SCALE, typography, type TextVariant } from './typography';

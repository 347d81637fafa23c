export {
  CATEGORY_COLORS,
  COLORS,
  FONT_FAMILIES,
  MIN_TOUCH_TARGET,
  SHADOWS,
  TYPOGRAPHY,
  type ColorName,
  type Colors,
  type ColorScheme,
} from './tokens';

import { AppText } from '../../components/AppText';

/** Two lines still fit the footer's fixed height at this system text size. */
const MAX_FOOTER_FONT_SCALE = 1.25;

export function FooterText(textProps) {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
      {...textProps}
    />
  );
}

import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fontSize } from './theme';

/** `variant` is a key of the style sheet below; `tone` a key of the theme's colours. */
export const Text = memo(function Text({ variant = 'body', tone, bold, centered, style, ...props }) {
  const look = [styles[variant], tone && { color: colors[tone] }, bold && styles.bold, centered && styles.centered];
  const isLarge = variant === 'display' || variant === 'title' || variant === 'figure';
  return <NativeText maxFontSizeMultiplier={isLarge ? 1.5 : 2} style={[styles.wrapping, look, style]} {...props} />;
});

const styles = StyleSheet.create({
  display: { color: colors.strong, fontSize: fontSize.display, fontWeight: 'bold' },
  title: { color: colors.accent, fontSize: fontSize.title, fontWeight: 'bold' },
  figure: { color: colors.strong, fontSize: fontSize.title, fontWeight: 'bold' },
  heading: { color: colors.strong, fontSize: fontSize.large, fontWeight: 'bold' },
  large: { color: colors.strong, fontSize: fontSize.large },
  strong: { color: colors.strong, fontSize: fontSize.body, lineHeight: 20 },
  body: { color: colors.body, fontSize: fontSize.body, lineHeight: 20 },
  label: { color: colors.accent, fontSize: fontSize.caption, fontWeight: 'bold' },
  hint: { color: colors.hint, fontSize: fontSize.caption, lineHeight: 17 },
  wrapping: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: 'bold' },
  centered: { textAlign: 'center', maxWidth: '100%' },
});

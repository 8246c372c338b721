import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from 'react-native-paper';
import { MAX_FONT_SCALE, PANEL, RADIUS_DP, SPACE, TOUCH_DP } from './theme';

/** Paper's button at a thumb's size. */
export function Action({ style, ...props }: ComponentProps<typeof Button>): ReactNode {
  return (
    <Button
      mode="outlined"
      compact
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      contentStyle={styles.content}
      style={[styles.action, style]}
      {...props}
    />
  );
}

type IconActionProps = ComponentProps<typeof IconButton> & { label: string; onPanel?: boolean };

export function IconAction({ label, onPanel, style, ...props }: IconActionProps): ReactNode {
  const theme = onPanel
    ? { colors: { onSurfaceVariant: PANEL.text, onSurfaceDisabled: PANEL.disabled } }
    : undefined;
  return <IconButton accessibilityLabel={label} theme={theme} style={[styles.icon, style]} {...props} />;
}

/** Side by side where the labels fit, else one above the other. */
export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  content: { minHeight: TOUCH_DP, paddingHorizontal: SPACE.xs },
  icon: { width: TOUCH_DP, height: TOUCH_DP, margin: 0, borderRadius: RADIUS_DP },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});

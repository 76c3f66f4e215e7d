import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import { ErrorText } from './ErrorText.tsx';
import { TextButton } from './TextButton.tsx';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  isBusy = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const styles = useStyles();
  if (!isOpen) return null;

  function handleBack() {
    if (!isBusy) onCancel();
  }

  const confirmProps = { label: confirmLabel, isBusy, onPress: onConfirm };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleBack}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog} onAccessibilityEscape={handleBack}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="muted">{message}</AppText>
            )}
            {children}
            <ErrorText message={error} />
            <View style={styles.actions}>
              {!isDestructive && <Button {...confirmProps} />}
              <Button
                variant="secondary"
                label={cancelLabel}
                isDisabled={isBusy}
                onPress={onCancel}
              />
              {isDestructive && <TextButton tone="danger" {...confirmProps} />}
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, radii, space }, insets) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  content: { gap: space.sm, padding: space.gutter },
  actions: { gap: space.sm, marginTop: space.md },
}));

import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from './Button.tsx';
import { Column } from './Flex.tsx';
import { IsInsideModalContext, useModalDismissal } from './modal-dismissal.ts';
import { Overlay } from './Overlay.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
}

/** To ask a question above a Sheet, render the Dialog among that sheet's children. */
export function Dialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const isAboveSheet = use(IsInsideModalContext);
  const { isDismissing, runAfterDismissal, onDismiss } = useModalDismissal();
  // `onConfirm` may close the sheet below.
  const confirmAction = isAboveSheet ? () => runAfterDismissal(onConfirm) : onConfirm;
  return (
    <Overlay
      label={title}
      isOpen={isOpen && !isDismissing}
      onClose={onCancel}
      onDismiss={onDismiss}
      placement="center"
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
        </Column>
        {children}
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={confirmAction}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexGrow: 0,
    width: '88%',
    maxWidth: sizes.dialog,
    marginBottom: spacing.xxxl,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
}));

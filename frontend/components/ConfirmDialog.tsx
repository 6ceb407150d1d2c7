// A question that must be answered before something is lost. The modal around Paper's dialog holds the focus.
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { makeStyles } from '../hooks/useTheme';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Modal } from './Modal';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The confirmed action is running, and can no longer be cancelled. */
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => busy || onCancel()}>
      <Dialog visible dismissable={false} style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text variant="title" level={2}>
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
          {!!error && <ErrorText message={error} />}
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={busy}
            onPress={onCancel}
          />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={busy}
            onPress={onConfirm}
          />
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: size.narrowColumn - 2 * space.xxxl,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.between, paddingHorizontal: space.xl, paddingBottom: space.xl },
  message: { marginBottom: space.sm },
}));

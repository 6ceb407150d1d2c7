// Asks before a form's unsaved changes are lost.
import { useTranslation } from 'react-i18next';
import type { useLeaveGuard } from '../hooks/useLeaveGuard';
import { ConfirmDialog } from './ConfirmDialog';

export function LeaveDialog({ guard }: { guard: ReturnType<typeof useLeaveGuard> }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      visible={guard.asking}
      title={t('profileForm.leaveTitle')}
      message={t('profileForm.leaveMessage')}
      confirmLabel={t('profileForm.leave')}
      cancelLabel={t('profileForm.stay')}
      onConfirm={guard.leave}
      onCancel={guard.stay}
    />
  );
}

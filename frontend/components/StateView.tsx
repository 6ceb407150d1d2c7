// What a screen shows in place of its content: loading, empty, failed or offline, with the next step.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/icons';
import { makeStyles } from '../hooks/useTheme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: Props) {
  const styles = useStyles();
  return (
    <Card featured contentStyle={styles.card}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View aria-live="polite" style={styles.words}>
        <Text centered variant="heading" level={2}>
          {title}
        </Text>
        {!!message && (
          <Text centered color="muted">
            {message}
          </Text>
        )}
      </View>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View role="status" style={useStyles().loading}>
      <Spinner size="large" />
      <Text centered color="muted">
        {t('states.loading')}
      </Text>
    </View>
  );
}

const FAILURES = {
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  timeout: { icon: 'time-outline', tone: 'accent' },
  unavailable: { icon: 'document-outline', tone: 'accent' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface ErrorProps {
  kind: keyof typeof FAILURES;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ kind, message, onRetry }: ErrorProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...FAILURES[kind]}
      title={t(`states.${kind}.title`)}
      message={message ?? t(`states.${kind}.message`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  card: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxxl },
  words: { gap: space.xs, width: '100%', maxWidth: size.narrowColumn },
  action: { minWidth: size.rail },
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxxl,
  },
}));

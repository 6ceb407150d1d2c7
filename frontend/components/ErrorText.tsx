// An error under a field or in a dialog, announced to screen readers when it appears.
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}

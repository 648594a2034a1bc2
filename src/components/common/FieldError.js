import { AppText } from './AppText';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  );
}

import { useIsOnline } from '../../stores/connectionStore';
import { Notice } from './Notice';

/** Says why a form that needs the server is not saved: there is no connection, or the request failed with `error`. */
export function FormFooterStatus({ error }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-offline" message="No connection. What you typed stays here." />;
  }
  return error ? <Notice tone="danger" message={error.message} /> : null;
}

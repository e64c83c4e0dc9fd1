import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Notice } from './Notice';

/** Shows and announces `message`, such as useSave's errorMessage. Renders nothing without one. */
export function ErrorNotice({ message }) {
  return message ? <Notice tone="danger" icon={CircleAlert} title={message} isAnnounced /> : null;
}

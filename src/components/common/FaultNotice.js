import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice } from './Notice';

/** Shows and announces why a measurement failed. */
export function FaultNotice({ title, message }) {
  return <Notice tone="warning" icon={TriangleAlert} title={title} message={message} isAnnounced />;
}

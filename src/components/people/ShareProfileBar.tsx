import { useMe } from '../../hooks/account/useMe';
import { ShareBar } from '../primitives/ShareBar';

export const ShareProfileBar = () => (
  <ShareBar label="Share profile" invitation="Add me on Indoor Football:" url={useMe().profileUrl} />
);

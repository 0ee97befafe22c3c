import { copyLink, shareLink } from '../../hooks/device/shareLink';
import { Button } from './Button';
import { Row, Stack } from './layout';

export const ShareBar = ({ label, invitation, url }: { label: string; invitation: string; url: string }) => (
  <Row gap="s">
    <Stack grows>
      <Button icon="share" label={label} onPress={() => shareLink(invitation, url)} />
    </Stack>
    <Button preset="secondary" icon="copy" label="Copy" fullLabel="Copy link" onPress={() => copyLink(url)} />
  </Row>
);

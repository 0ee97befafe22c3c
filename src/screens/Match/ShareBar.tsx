import { Button } from '../../components/Button';
import { formatKickOff } from '../../components/format';
import { Row, Stack } from '../../components/layout';
import { copyLink, shareLink } from '../../hooks/shareLink';
import type { Match } from '../../types/replies';

export function ShareBar({ match, url }: { match: Match; url: string }) {
  const invitation = `Football at ${match.centreName}, ${formatKickOff(match)}. Join here:`;
  return (
    <Row gap="s">
      <Stack grows>
        <Button icon="share" label="Share link" onPress={() => shareLink(invitation, url)} />
      </Stack>
      <Button
        preset="secondary"
        icon="copy"
        label="Copy"
        fullLabel="Copy link"
        onPress={() => copyLink(url)}
      />
    </Row>
  );
}

import { Button } from '../../components/primitives/Button';
import { Row, Stack } from '../../components/primitives/layout';
import { copyLink, shareLink } from '../../hooks/shareLink';
import type { Match } from '../../types/api/matches';
import { formatKickOff } from '../../types/phrases';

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

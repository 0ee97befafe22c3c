import { INVITE_ANSWERS, lookUp } from '../../components/format';
import { PersonRow } from '../../components/people/PersonRow';
import { Button } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Divider, Row } from '../../components/primitives/layout';
import { Notice, Pill } from '../../components/primitives/Notice';
import { Text } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInviteWrites, useInvitingMatches, useSentInvites } from '../../hooks/useInvites';
import type { Match } from '../../types/api/matches';
import type { Player } from '../../types/api/users';

const TONES = { sent: 'info', accepted: 'good', declined: 'warning' } as const;

/** A member's own invites, with their answers, and the way to more. */
export function SentInvites({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const isPlaying = ({ id }: Player) => match.players.some(({ userId }) => userId === id);
  const invites = useSentInvites(match.id).data ?? [];
  const shown = invites.filter(({ status, to }) => status !== 'accepted' || isPlaying(to));
  return (
    <>
      {shown.length > 0 && (
        <>
          <Divider />
          <Text preset="label" color="muted" role="heading" aria-level={3}>
            Your invites
          </Text>
        </>
      )}
      {shown.map(({ id, to, status }) => (
        <PersonRow key={id} player={to} detail="">
          <Row>
            <Pill tone={lookUp(TONES, status)} label={lookUp(INVITE_ANSWERS, status) ?? 'Invited'} />
          </Row>
        </PersonRow>
      ))}
      <Button
        preset="secondary"
        icon="joined"
        label="Invite friends"
        writes
        onPress={() => navigation.navigate('InviteFriends', { matchId: match.id })}
      />
    </>
  );
}

export function DeclineInviteButton({ matchId, inviteId }: { matchId: string; inviteId: string }) {
  const navigation = useAppNavigation();
  const { decline } = useInviteWrites();
  return (
    <DialogButton
      preset="quiet"
      label="Decline"
      fullLabel="Decline invite"
      dialog={
        <ConfirmDialog
          title="Decline the invite?"
          message="Whoever invited you sees your answer, and cannot invite you to this match again."
          confirmLabel="Yes, decline"
          closeLabel="Keep invite"
          isDestructive
          onConfirm={() => decline(matchId, inviteId).then(() => showToast('You declined the invite.'))}
          onDone={navigation.goBack}
        />
      }
    />
  );
}

export function InvitedNotice({ matchId }: { matchId: string }) {
  const name = useInvitingMatches().data?.find(({ id }) => id === matchId)?.invitedBy.displayName;
  return (
    <Notice
      tone="good"
      icon="joined"
      message={`${name ?? 'A friend'} invited you. No place is held until you accept.`}
    />
  );
}

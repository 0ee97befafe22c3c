import { INVITE_ANSWERS, lookUp } from '../../components/format';
import { PersonRow } from '../../components/people/PersonRow';
import { Button } from '../../components/primitives/Button';
import { ConfirmDialog } from '../../components/primitives/Dialog';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Divider, Row } from '../../components/primitives/layout';
import { Notice, Pill } from '../../components/primitives/Notice';
import { Hint, Text } from '../../components/primitives/Text';
import { showToast } from '../../contexts/display/toast';
import { useInviteWrites, useInvitingMatches, useSentInvites } from '../../hooks/matches/useInvites';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { SentInvite } from '../../types/api/invites';

const TONES = { in: 'good', waiting: 'info', out: 'warning', none: 'info' } as const;

const AnswerPill = ({ answer }: Pick<SentInvite, 'answer'>) => (
  <Row>
    <Pill tone={lookUp(TONES, answer)} label={lookUp(INVITE_ANSWERS, answer) ?? 'Invited'} />
  </Row>
);

/** For a player on the roster. */
export const InvitedMark = ({ matchId, userId }: { matchId: string; userId: string }) =>
  useSentInvites(matchId).data?.some(({ toUserId }) => toUserId === userId) && <AnswerPill answer="in" />;

const tally = (invites: SentInvite[]) =>
  Object.entries(INVITE_ANSWERS)
    .flatMap(([key, label]) => {
      const { length } = invites.filter(({ answer }) => answer === key);
      return length > 0 ? [`${length} ${label.toLowerCase()}`] : [];
    })
    .join(' · ');

/** The answers so far, and the way to more invites. Whoever is in is on the roster above. */
export function SentInvites({ matchId }: { matchId: string }) {
  const invites = useSentInvites(matchId).data ?? [];
  const navigation = useAppNavigation();
  return (
    <>
      {invites.length > 0 && (
        <>
          <Divider />
          <Row wraps gap="s">
            <Text preset="label" role="heading" aria-level={3}>
              Invited players
            </Text>
            <Hint>{tally(invites)}</Hint>
          </Row>
        </>
      )}
      {invites
        .filter(({ answer }) => answer !== 'in')
        .map(({ id, to, answer }) => (
          <PersonRow key={id} player={to} detail="">
            <AnswerPill answer={answer} />
          </PersonRow>
        ))}
      <Button
        preset="secondary"
        isCompact
        icon="joined"
        label="Invite friends"
        writes
        onPress={() => navigation.navigate('InviteFriends', { matchId })}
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

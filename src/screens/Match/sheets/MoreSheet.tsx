import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CalendarSheet } from '../../../components/calendar/AddToCalendar';
import { Sheet } from '../../../components/primitives/Dialog';
import { Icon, type IconName } from '../../../components/primitives/Icon';
import { Stack, Tap } from '../../../components/primitives/layout';
import { OfflineReason } from '../../../components/primitives/Notice';
import { Text } from '../../../components/primitives/Text';
import { space } from '../../../components/theme';
import { useIsOffline } from '../../../contexts/network/connectivity';
import { copyLink } from '../../../hooks/device/shareLink';
import { hasPlace } from '../../../hooks/matches/useMatches';
import { useAppNavigation } from '../../../hooks/ui/useAppNavigation';
import { useFinishDialog } from '../../../hooks/ui/useDialog';
import type { Match } from '../../../types/api/matches';
import { mainActionOf } from '../mainAction';
import { shareMatch } from '../shareMatch';
import { LeaveDialog } from './LeaveDialog';
import {
  CancelMatchDialog,
  HandOverDialog,
  LevelDialog,
  PaymentsSheet,
  ReplaceLinkDialog,
} from './organiserDialogs';

interface ChoiceProps {
  icon: IconName;
  label: string;
  /** Runs once the sheet has closed. */
  onChosen(): unknown;
  writes?: boolean;
  isDestructive?: boolean;
}

function Choice({ icon, label, onChosen, writes = false, isDestructive }: ChoiceProps) {
  const finish = useFinishDialog(onChosen);
  const isOff = useIsOffline() && writes;
  const color = isOff ? 'muted' : isDestructive ? 'danger' : 'text';
  return (
    <Tap aria-label={label} disabled={isOff} onPress={() => finish(undefined)} style={styles.choice}>
      <Icon name={icon} color={color} />
      <Stack grows>
        <Text color={color}>{label}</Text>
      </Stack>
    </Tap>
  );
}

interface Props {
  match: Match;
  /** The screen's own, since the dialogs of this sheet would close with it. */
  openDialog(content: ReactNode): void;
}

/** What a member can do besides the main action. */
export function MoreSheet({ match, openDialog }: Props) {
  const navigation = useAppNavigation();
  const { id, bookingId, shareUrl, viewer } = match;
  const organises = hasPlace(match) && viewer === 'organiser';
  const asking = (dialog: ReactNode) => ({ writes: true, onChosen: () => openDialog(dialog) });
  return (
    <Sheet title="More" closeLabel="Close">
      <Stack>
        {hasPlace(match) && mainActionOf(match) !== 'share' && (
          <Choice icon="share" label="Share link" onChosen={() => shareMatch(match)} />
        )}
        {hasPlace(match) && shareUrl && (
          <Choice icon="copy" label="Copy link" onChosen={() => copyLink(shareUrl)} />
        )}
        {hasPlace(match) && (
          <Choice
            icon="addToCalendar"
            label="Add to calendar"
            onChosen={() => openDialog(<CalendarSheet fixture={match} />)}
          />
        )}
        {organises && (
          <Choice
            icon="cash"
            label="Who has paid"
            onChosen={() => openDialog(<PaymentsSheet matchId={id} />)}
          />
        )}
        {match.isOwnBooking && (
          <Choice
            icon="calendar"
            label="Your booking"
            onChosen={() => navigation.navigate('Booking', { bookingId })}
          />
        )}
        {organises && (
          <>
            <Choice icon="manage" label="Change level" {...asking(<LevelDialog match={match} />)} />
            <Choice icon="link" label="Replace link" {...asking(<ReplaceLinkDialog matchId={id} />)} />
            {match.players.length > 1 && (
              <Choice icon="organiser" label="Hand over" {...asking(<HandOverDialog match={match} />)} />
            )}
            <Choice
              icon="cancelled"
              label="Cancel match"
              isDestructive
              {...asking(<CancelMatchDialog match={match} />)}
            />
          </>
        )}
        {hasPlace(match) && !organises && (
          <Choice icon="left" label="Leave match" isDestructive {...asking(<LeaveDialog match={match} />)} />
        )}
      </Stack>
      {hasPlace(match) && <OfflineReason />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.l },
});

import { levelName, lookUp } from '../../components/format';
import { Avatar } from '../../components/people/Avatar';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { Icon } from '../../components/primitives/Icon';
import { Card, Divider, Row, Stack, Tap } from '../../components/primitives/layout';
import { LinkRow } from '../../components/primitives/LinkRow';
import { OperatorLinks } from '../../components/primitives/OperatorLinks';
import { Screen } from '../../components/primitives/Screen';
import { Hint, Text } from '../../components/primitives/Text';
import { PushOffNotice } from '../../components/push/PushOffNotice';
import { signOut } from '../../contexts/session/firebase';
import { useMe } from '../../hooks/account/useMe';
import { useCentre } from '../../hooks/centres/useCentres';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { DeleteAccountButton } from './DeleteAccountButton';
import { NotifyToggles } from './NotifyToggles';

const Fact = ({ label, value }: { label: string; value: string }) => (
  <Stack>
    <Hint>{label}</Hint>
    <Text preset="strong">{value}</Text>
  </Stack>
);

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const me = useMe();
  const favourite = useCentre(me.favouriteCentreId);
  return (
    <Screen title="Settings">
      <Content>
        <Card>
          <Tap role="link" repeats={false} onPress={() => navigation.navigate('Player', { userId: me.id })}>
            <Row>
              <Avatar name={me.displayName ?? ''} photoUrl={me.thumbnailUrl} size={56} />
              <Stack grows>
                <Text preset="heading">{me.displayName}</Text>
                <Hint>{me.email}</Hint>
              </Stack>
              <Icon name="next" color="muted" />
            </Row>
          </Tap>
          <Divider />
          {me.level && <Fact label="Level" value={levelName(me.level)} />}
          <Fact label="Favourite centre" value={favourite?.name ?? (me.favouriteCentreId ? '…' : 'None')} />
          {me.role !== 'player' && (
            <Fact
              label="Role"
              value={lookUp({ admin: 'Admin', staff: 'Centre staff' }, me.role) ?? 'Other role'}
            />
          )}
          <Button
            preset="secondary"
            label="Edit profile"
            writes
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Card>
        <LinkRow
          title="Friends"
          detail="Requests, and people from your matches"
          onPress={() => navigation.navigate('Friends')}
        />
        <LinkRow
          title="I can play"
          detail="Hear when a match has a place for you"
          onPress={() => navigation.navigate('CanPlay')}
        />
        <LinkRow
          title="Calendar"
          detail="Keep your games in your own calendar"
          onPress={() => navigation.navigate('Calendar')}
        />
        <PushOffNotice />
        <NotifyToggles />
        <LinkRow
          title="Blocked players"
          detail="See and unblock them"
          onPress={() => navigation.navigate('Blocked')}
        />
        <Stack>
          <Button preset="quiet" label="Sign out" onPress={signOut} />
          <DeleteAccountButton />
        </Stack>
        <OperatorLinks />
      </Content>
    </Screen>
  );
}

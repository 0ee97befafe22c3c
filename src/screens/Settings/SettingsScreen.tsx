import { levelName, lookUp } from '../../components/format';
import { Avatar } from '../../components/people/Avatar';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { DialogButton } from '../../components/primitives/DialogButton';
import { Card, Divider, Row, Stack } from '../../components/primitives/layout';
import { Screen } from '../../components/primitives/Screen';
import { Hint, Text } from '../../components/primitives/Text';
import { signOut } from '../../contexts/session/firebase';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCentre } from '../../hooks/useCentres';
import { useMe } from '../../hooks/useMe';
import { DeleteAccountDialog } from './DeleteAccountDialog';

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
          <Row>
            <Avatar name={me.displayName ?? ''} />
            <Stack grows>
              <Text preset="heading">{me.displayName}</Text>
              <Hint>{me.email}</Hint>
            </Stack>
          </Row>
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
        <Stack>
          <Button preset="quiet" label="Sign out" onPress={signOut} />
          <DialogButton
            preset="quietDanger"
            label="Delete my account and data"
            dialog={<DeleteAccountDialog />}
          />
        </Stack>
      </Content>
    </Screen>
  );
}

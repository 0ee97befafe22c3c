import { UnseenComplaintDialog } from '../../components/people/ComplaintDialog';
import { FriendshipButtons } from '../../components/people/FriendshipButtons';
import { ShareProfileBar } from '../../components/people/ShareProfileBar';
import { Button } from '../../components/primitives/Button';
import { Content } from '../../components/primitives/Content';
import { Card, Stack } from '../../components/primitives/layout';
import { OfflineReason } from '../../components/primitives/Notice';
import { Footer, Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { useMe } from '../../hooks/account/useMe';
import { useProfile } from '../../hooks/people/useFriends';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import type { Profile } from '../../types/api/friends';
import type { ScreenProps } from '../../types/app/routes';
import { ComplainButton } from './ComplainButton';
import { PlayerCard } from './PlayerCard';
import { PlayerTools } from './PlayerTools';

function OwnProfile({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  return (
    <>
      <Content>
        <PlayerCard profile={profile} />
        <Card>
          <Stack gap="xs">
            <Text preset="strong">Your profile link</Text>
            <Hint>Nobody can search for you. Players find you in a match, or by this link.</Hint>
            <Hint selectable>{useMe().profileUrl}</Hint>
          </Stack>
        </Card>
        <Button
          preset="quiet"
          label="Edit profile"
          writes
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Content>
      <Footer>
        <ShareProfileBar />
      </Footer>
    </>
  );
}

const OtherProfile = ({ profile }: { profile: Profile }) => (
  <>
    <Content>
      <PlayerCard profile={profile} />
      <PlayerTools profile={profile} />
    </Content>
    <Footer>
      <FriendshipButtons player={profile} />
      <OfflineReason />
    </Footer>
  </>
);

export function PlayerScreen({ route: { params } }: ScreenProps<'Player'>) {
  const query = useProfile(params.userId);
  const isOwn = params.userId === useMe().id;
  const Body = isOwn ? OwnProfile : OtherProfile;
  const isMalformed = query.error?.code === 'invalid_input';
  return (
    <Screen title={isOwn ? 'Your profile' : 'Player'}>
      {query.error?.isFinal || isMalformed ? (
        <EmptyState title="Player not found" message="This profile is not available.">
          {!isMalformed && <ComplainButton dialog={<UnseenComplaintDialog userId={params.userId} />} />}
        </EmptyState>
      ) : (
        <Loaded query={query}>{(profile) => <Body key={profile.id} profile={profile} />}</Loaded>
      )}
    </Screen>
  );
}

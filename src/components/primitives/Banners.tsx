// What every screen says, under its header, about how far it can be trusted.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../contexts/display/announcer';
import { useIsInView } from '../../contexts/display/InView';
import { useIsOffline } from '../../contexts/network/connectivity';
import { dismiss, useNews } from '../../contexts/session/news';
import { useUnknownWrite } from '../../contexts/writes/pendingWrites';
import { useIsIncomplete, useStaleSince } from '../../hooks/api/useStaleSince';
import { useNow } from '../../hooks/ui/useNow';
import { formatAge } from '../format';
import { column, space, useColors } from '../theme';
import { Button } from './Button';
import { findingOutMessage } from './FindingOutNotice';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { useOfflineWords } from './offlineWords';
import { Text } from './Text';

const TONES = {
  good: { fill: 'accentSoft', ink: 'accent', icon: 'check' },
  warning: { fill: 'warningSoft', ink: 'warning', icon: 'alert' },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  message: string;
  detail?: ReactNode;
  action?: ReactNode;
}

function Banner({ tone = 'warning', icon, message, detail, action }: BannerProps) {
  const { fill, ink, icon: usualIcon } = TONES[tone];
  useAnnouncement(useIsInView() ? message : undefined);
  return (
    <View role="status" style={{ backgroundColor: useColors()[fill] }}>
      <Row style={[column, styles.banner, action !== undefined && styles.withAction]}>
        <Icon name={icon ?? usualIcon} color={ink} size={18} />
        <Stack grows style={styles.words}>
          <Text preset="caption" color={ink}>
            {message}
          </Text>
          {detail}
        </Stack>
        {action}
      </Row>
    </View>
  );
}

const Age = ({ readAt }: { readAt: number }) => (
  <Text preset="label" color="warning">
    Last updated {formatAge(new Date(readAt).toISOString(), Math.max(useNow(), readAt)).toLowerCase()}.
  </Text>
);

function StaleBanner() {
  const isOffline = useIsOffline();
  const words = useOfflineWords();
  const readAt = useStaleSince();
  const isIncomplete = useIsIncomplete();
  const age = readAt !== undefined && <Age readAt={readAt} />;
  if (isOffline) return <Banner icon="offline" message={words.banner} detail={age} />;
  if (age) return <Banner message="This could not be refreshed, and may be out of date." detail={age} />;
  return isIncomplete && <Banner message="Part of this could not be loaded. The app keeps trying." />;
}

export function Banners() {
  const { news } = useNews();
  const unknown = useUnknownWrite();
  return (
    <>
      <StaleBanner />
      {unknown && <Banner icon="info" message={findingOutMessage(unknown)} />}
      {news.map((item) => (
        <Banner
          key={item.subject}
          tone={item.tone}
          message={item.message}
          action={<Button preset="quiet" isCompact label="Dismiss" onPress={() => dismiss(item)} />}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.l },
  withAction: { paddingRight: 0 },
  words: { paddingVertical: space.s },
});

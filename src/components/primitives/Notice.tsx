import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRefusal } from '../../contexts/display/refusals';
import { useIsOffline } from '../../contexts/network/connectivity';
import type { Failure } from '../../types/app/failure';
import { RADIUS, space, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { useOfflineWords } from './offlineWords';
import { Hint, Text } from './Text';

const TONES = {
  info: { fill: 'sunken', ink: 'text', icon: 'info' },
  good: { fill: 'accentSoft', ink: 'accent', icon: 'check' },
  warning: { fill: 'warningSoft', ink: 'warning', icon: 'alert' },
  danger: { fill: 'dangerSoft', ink: 'danger', icon: 'alert' },
} as const;

export type Tone = keyof typeof TONES;

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  message: string;
  /** It stands in the way of what the user is doing, so it is spoken and brought into view. */
  isRefusal?: boolean;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  icon,
  message,
  isRefusal = tone === 'danger',
  children,
}: NoticeProps) {
  const { fill, ink, icon: usualIcon } = TONES[tone];
  const ref = useRefusal(isRefusal ? message : undefined);
  return (
    <Row
      ref={ref}
      role={isRefusal ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useColors()[fill] }]}
    >
      <Icon name={icon ?? usualIcon} color={ink} size={20} />
      <Stack grows>
        <Text preset="caption" color={ink}>
          {message}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

export const FailureNotice = ({ failure }: { failure: Failure | undefined }) =>
  failure && <Notice tone="danger" message={failure.message} />;

/** Stands beside a disabled button to say why. */
export function OfflineReason() {
  const words = useOfflineWords();
  return useIsOffline() && <Hint style={styles.centred}>{words.disabled}</Hint>;
}

export function Pill({ tone = 'info', label }: { tone?: Tone; label: string }) {
  const { fill, ink } = TONES[tone];
  return (
    <Stack style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      <Text preset="small" color={ink}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS, padding: space.m },
  centred: { textAlign: 'center' },
  pill: { borderRadius: 6, paddingHorizontal: space.s, paddingVertical: 3, alignSelf: 'flex-start' },
});

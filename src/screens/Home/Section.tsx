import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/primitives/layout';
import { Heading } from '../../components/primitives/Text';
import { space } from '../../components/theme';

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Stack gap="s" style={styles.section}>
    <Heading>{title}</Heading>
    {children}
  </Stack>
);

const styles = StyleSheet.create({ section: { marginTop: space.s } });

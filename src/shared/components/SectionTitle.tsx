import { StyleSheet } from 'react-native';

import { space } from '@/core/theme';

import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" bold style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.lg, paddingBottom: space.sm } });

import './preview.css';

import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { useFonts } from 'expo-font';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FIGURE_FONT } from '@/core/theme';

import { Panel } from './Panel';
import type { PreviewPhone } from './storedPhone';

export function Preview({ phone, children }: { phone: PreviewPhone; children: ReactNode }) {
  // The phone build embeds this font.
  const [hasFont] = useFonts({ [FIGURE_FONT]: Rubik_600SemiBold });
  // react-native-web takes start and end from `dir`, a prop that React Native's types lack.
  const webDirection = { dir: useStore(phone.nativeDirection) };
  const { lifecycle } = phone.services;
  const isUnlocked = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);

  return (
    <div className="preview">
      <main inert={!isUnlocked}>
        <View {...webDirection} style={{ flex: 1 }}>
          {hasFont && children}
        </View>
      </main>
      <Panel phone={phone} />
    </div>
  );
}

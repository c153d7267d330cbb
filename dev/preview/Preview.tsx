import './preview.css';

import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FIGURE_FONT } from '@/core/theme';

import type { StandInPhone } from '../standIns/phone';
import { Panel } from './Panel';

export function Preview({ phone, children }: { phone: StandInPhone; children: ReactNode }) {
  // The phone build embeds this font.
  const [hasFont] = useFonts({ [FIGURE_FONT]: Rubik_600SemiBold });
  // react-native-web takes start and end from `dir`, a prop that React Native's types lack.
  const webDirection = { dir: useStore(phone.nativeDirection) };

  return (
    <div className="preview">
      <main>
        <View {...webDirection} style={{ flex: 1 }}>
          {hasFont && children}
        </View>
      </main>
      <Panel phone={phone} />
    </div>
  );
}
